import { useScrollToTop } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ReactElement, useRef, useState } from 'react';
import { type FlatList, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { daySummaryAtom } from '@/atoms/dayAtoms';
import { filtersAtom } from '@/atoms/filterAtoms';
import { AssignmentRow } from '@/components/assignments/AssignmentRow';
import { GroupToggle } from '@/components/buttons/GroupToggle';
import { ProgressiveList } from '@/components/lists/ProgressiveList';
import { HEADER_FADE_HEIGHT } from '@/components/surfaces/HeaderFade';
import { useOpenAssignment } from '@/hooks/useOpenAssignment';
import { useRuntime } from '@/hooks/useRuntime';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { GUTTER } from '@/lib/theme/layout';
import { formatDate } from '@/lib/time/formatDate';
import type { IsoDate } from '@/lib/time/isoDate';
import { formatCount } from '@/utils/formatCount';

import { CollapsingWeekStrip } from './CollapsingWeekStrip';
import { DayOverview } from './DayOverview';
import { EmptyDay } from './EmptyDay';
import { useCollapseOnScroll } from './useCollapseOnScroll';
import { useDayFade } from './useDayFade';
import { type DayItem, useDayItems } from './useDayItems';

/** The strip's height at the default text size, which avoids a second layout at launch. */
const DEFAULT_STRIP_HEIGHT = 72;

export function DayList({ date }: { date: IsoDate }): ReactElement {
  const { tasks } = useRuntime();
  const tabBarInset = useTabBarInset();
  const handleOpenAssignment = useOpenAssignment();
  const filters = useAtomValue(filtersAtom);
  const isLoaded = useAtomValue(daySummaryAtom) !== undefined;
  const { items, handleRoutineToggle } = useDayItems();

  const listRef = useRef<FlatList<DayItem>>(null);
  const [stripHeight, setStripHeight] = useState(DEFAULT_STRIP_HEIGHT);
  const [isPulling, setIsPulling] = useState(false);

  const { collapseProgress, handleScroll } = useCollapseOnScroll(stripHeight);
  const fadeStyle = useDayFade(date);
  useScrollToTop(listRef);

  async function handleRefresh(): Promise<void> {
    setIsPulling(true);
    await tasks.refreshPermits();
    setIsPulling(false);
  }

  function renderItem({ item }: { item: DayItem }): ReactElement {
    if (!('type' in item))
      return <AssignmentRow assignment={item} onPress={handleOpenAssignment} />;
    if (item.type === 'empty') return <EmptyDay />;
    return (
      <GroupToggle
        label={formatCount(item.count, 'routine permit')}
        description="League games, private parties, closures"
        isExpanded={item.isExpanded}
        onChange={handleRoutineToggle}
      />
    );
  }

  return (
    <View className="flex-1 overflow-hidden">
      <Animated.View style={[{ flex: 1 }, fadeStyle]}>
        <ProgressiveList
          ref={listRef}
          testID="day-list"
          role="region"
          aria-label={`${formatDate(date, 'cccc')}’s assignments`}
          data={items}
          renderItem={renderItem}
          contentKey={JSON.stringify([date, filters, isLoaded])}
          ListHeaderComponent={DayOverview}
          contentContainerStyle={{
            paddingTop: stripHeight + HEADER_FADE_HEIGHT,
            paddingBottom: tabBarInset + GUTTER,
          }}
          refreshing={isPulling}
          progressViewOffset={stripHeight}
          onRefresh={handleRefresh}
          onScroll={handleScroll}
        />
      </Animated.View>
      <CollapsingWeekStrip
        height={stripHeight}
        collapseProgress={collapseProgress}
        onHeightChange={setStripHeight}
      />
    </View>
  );
}
