import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { GroupToggle } from '@/components/buttons/GroupToggle';
import { DateHeading } from '@/components/headers/DateHeading';
import { useSingleAction } from '@/hooks/useSingleAction';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import type { PlanEntry } from '@/lib/plan/planEntries';
import { GUTTER, TRANSITION_MS } from '@/lib/theme/layout';
import { formatCount } from '@/utils/formatCount';

import { EmptyPlan } from './EmptyPlan';
import { buildPlanListItems, type PlanListItem } from './planListItems';
import { PlanRow } from './PlanRow';

const DOUBLE_TAP_INTERVAL_MS = 400;
const ROW_TRANSITION = LinearTransition.duration(TRANSITION_MS);

type PlanListProps = { entries: PlanEntry[]; isEditing: boolean };

/** The next row moves under the finger, and the second tap of a double tap must not remove it. */
async function removeAndWait(remove: () => void): Promise<void> {
  remove();
  await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
}

export function PlanList({ entries, isEditing }: PlanListProps): ReactElement {
  const tabBarInset = useTabBarInset();
  const listRef = useRef<FlatList<PlanListItem>>(null);
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const { run: runRemoval } = useSingleAction(removeAndWait);
  useScrollToTop(listRef);

  function renderItem({ item }: { item: PlanListItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return <DateHeading date={item.date} />;
      case 'entry':
        return <PlanRow entry={item.entry} isEditing={isEditing} runRemoval={runRemoval} />;
      case 'empty':
        return <EmptyPlan />;
      case 'pastToggle':
        return (
          <GroupToggle
            label={formatCount(item.count, 'past assignment')}
            description="Kept with their notes"
            isExpanded={isPastExpanded}
            onChange={setIsPastExpanded}
          />
        );
    }
  }

  return (
    <Animated.FlatList
      ref={listRef}
      data={buildPlanListItems(entries, isPastExpanded)}
      renderItem={renderItem}
      itemLayoutAnimation={ROW_TRANSITION}
      contentContainerStyle={{ paddingBottom: tabBarInset + GUTTER }}
    />
  );
}
