import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { KitSuggestions } from '@/components/kit/KitSuggestions';
import type { Assignment } from '@/lib/permits/assignment';

import { DetailActions } from './DetailActions';
import { DetailHeading } from './DetailHeading';
import { HeroImage } from './HeroImage';
import { HeroPage } from './HeroPage';
import { LightSection } from './LightSection';
import { LocationSection } from './LocationSection';
import { PermitSection } from './PermitSection';
import { ScoreSection } from './ScoreSection';
import { StreetLightSection } from './StreetLightSection';
import { UnlistedNotice } from './UnlistedNotice';

export function AssignmentDetail({ assignment }: { assignment: Assignment }): ReactElement {
  // False in the first render, so that the screen opens before the lower sections are built.
  const isComplete = useDeferredValue(true, false);

  return (
    <HeroPage title={assignment.name} hero={<HeroImage assignment={assignment} />}>
      <View className="gap-3">
        <DetailHeading assignment={assignment} />
        <UnlistedNotice assignment={assignment} />
        <DetailActions assignment={assignment} />
      </View>
      <LightSection assignment={assignment} />
      {isComplete && (
        <>
          <StreetLightSection assignment={assignment} />
          <ScoreSection assignment={assignment} />
          <LocationSection assignment={assignment} />
          <PermitSection assignment={assignment} />
          <KitSuggestions assignment={assignment} />
        </>
      )}
    </HeroPage>
  );
}
