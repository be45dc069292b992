import { type ReactElement } from 'react';
import { View } from 'react-native';

import { KitSuggestions } from '@/components/kit/KitSuggestions';
import type { Assignment } from '@/lib/permits/assignment';

import { DetailActions } from './DetailActions';
import { DetailHeading } from './DetailHeading';
import { DetailPage } from './DetailPage';
import { HeroImage } from './HeroImage';
import { LightSection } from './LightSection';
import { LocationSection } from './LocationSection';
import { PermitSection } from './PermitSection';
import { ScoreSection } from './ScoreSection';
import { StreetLightSection } from './StreetLightSection';
import { UnlistedNotice } from './UnlistedNotice';
import { useRenderStage } from './useRenderStage';

/** The order in which the sections render after the heading and the actions. */
const STAGES = { hero: 1, light: 2, streetLight: 3, facts: 4, kit: 5 };

export function AssignmentDetail({ assignment }: { assignment: Assignment }): ReactElement {
  const stage = useRenderStage(STAGES.kit);

  return (
    <DetailPage
      title={assignment.name}
      hero={stage >= STAGES.hero && <HeroImage assignment={assignment} />}
    >
      <View className="gap-3">
        <DetailHeading assignment={assignment} />
        <UnlistedNotice assignment={assignment} />
        <DetailActions assignment={assignment} />
      </View>
      {stage >= STAGES.light && <LightSection assignment={assignment} />}
      {stage >= STAGES.streetLight && <StreetLightSection assignment={assignment} />}
      {stage >= STAGES.facts && (
        <>
          <ScoreSection assignment={assignment} />
          <LocationSection assignment={assignment} />
          <PermitSection assignment={assignment} />
        </>
      )}
      {stage >= STAGES.kit && <KitSuggestions assignment={assignment} />}
    </DetailPage>
  );
}
