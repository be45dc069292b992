import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { planEntriesAtom } from '@/atoms/planAtoms';
import { RoundButton } from '@/components/buttons/RoundButton';
import { TitleHeader } from '@/components/headers/TitleHeader';
import { Page } from '@/components/surfaces/Page';
import { formatCount } from '@/utils/formatCount';

import { PlanList } from './PlanList';

export function PlanScreen(): ReactElement {
  const entries = useAtomValue(planEntriesAtom);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && entries.length === 0) setIsEditing(false);

  const upcomingCount = entries.filter((entry) => entry.status !== 'past').length;

  return (
    <Page
      header={
        <TitleHeader
          title="Plan"
          subtitle={
            upcomingCount > 0 ? formatCount(upcomingCount, 'assignment') : 'Nothing planned'
          }
          action={
            entries.length > 0 && (
              <RoundButton
                icon={isEditing ? 'check' : 'playlist-edit'}
                accessibilityLabel={isEditing ? 'Finish editing' : 'Edit plan'}
                isPrimary={isEditing}
                onPress={() => setIsEditing(!isEditing)}
              />
            )
          }
        />
      }
    >
      <PlanList entries={entries} isEditing={isEditing} />
    </Page>
  );
}
