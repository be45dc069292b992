import { memo, type ReactElement } from 'react';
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
import { useRenderStages } from './useRenderStages';

export const AssignmentDetail = memo(function AssignmentDetail({
  assignment,
}: {
  assignment: Assignment;
}): ReactElement {
  const { isPastFirstFrame, isComplete } = useRenderStages();

  return (
    <DetailPage
      title={assignment.name}
      hero={isPastFirstFrame && <HeroImage assignment={assignment} />}
    >
      <View className="gap-3">
        <DetailHeading assignment={assignment} />
        <UnlistedNotice assignment={assignment} />
        <DetailActions assignment={assignment} />
      </View>
      {isPastFirstFrame && <LightSection assignment={assignment} />}
      {isComplete && (
        <>
          <StreetLightSection assignment={assignment} />
          <ScoreSection assignment={assignment} />
          <LocationSection assignment={assignment} />
          <PermitSection assignment={assignment} />
          <KitSuggestions assignment={assignment} />
        </>
      )}
    </DetailPage>
  );
});
