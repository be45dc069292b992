import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AssignmentRow } from '@/components/assignments/AssignmentRow';
import { GroupToggle } from '@/components/buttons/GroupToggle';
import { HEADER_FADE_HEIGHT } from '@/components/surfaces/HeaderFade';
import { useOpenAssignment } from '@/hooks/useOpenAssignment';
import { useRuntime } from '@/hooks/useRuntime';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { GUTTER, LIST_DRAW_DISTANCE } from '@/lib/theme/layout';
import { formatDate } from '@/lib/time/formatDate';
import type { IsoDate } from '@/lib/time/isoDate';
import { formatCount } from '@/utils/formatCount';

import { CollapsingWeekStrip } from './CollapsingWeekStrip';
import { DayOverview } from './DayOverview';
import { EmptyDay } from './EmptyDay';
import { useCollapseOnScroll } from './useCollapseOnScroll';
import { useDayChangeEffect } from './useDayChangeEffect';
import { type DayItem, useDayItems } from './useDayItems';

/** The strip's height at the default text size, which avoids a second layout at launch. */
const DEFAULT_STRIP_HEIGHT = 72;

export function DayList({ date }: { date: IsoDate }): ReactElement {
  const { tasks } = useRuntime();
  const tabBarInset = useTabBarInset();
  const handleOpenAssignment = useOpenAssignment();
  const { items, handleRoutineToggle } = useDayItems();

  const listRef = useRef<FlashListRef<DayItem>>(null);
  const [stripHeight, setStripHeight] = useState(DEFAULT_STRIP_HEIGHT);
  const [isPulling, setIsPulling] = useState(false);

  const { collapseProgress, handleScroll } = useCollapseOnScroll(stripHeight);
  const fadeStyle = useDayChangeEffect(date, listRef);
  useScrollToTop(listRef);

  async function handleRefresh(): Promise<void> {
    setIsPulling(true);
    await tasks.refreshPermits();
    setIsPulling(false);
  }

  function renderItem({ item }: { item: DayItem }): ReactElement {
    switch (item.type) {
      case 'assignment':
        return <AssignmentRow assignment={item.assignment} onPress={handleOpenAssignment} />;
      case 'routineToggle':
        return (
          <GroupToggle
            label={formatCount(item.count, 'routine permit')}
            description="League games, private parties, closures"
            isExpanded={item.isExpanded}
            onPress={handleRoutineToggle}
          />
        );
      case 'empty':
        return <EmptyDay />;
    }
  }

  return (
    <View className="flex-1 overflow-hidden">
      <Animated.View style={[{ flex: 1 }, fadeStyle]}>
        <FlashList
          ref={listRef}
          testID="day-list"
          role="region"
          aria-label={`${formatDate(date, 'cccc')}’s assignments`}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          ListHeaderComponent={DayOverview}
          contentContainerStyle={{
            paddingTop: stripHeight + HEADER_FADE_HEIGHT,
            paddingBottom: tabBarInset + GUTTER,
          }}
          drawDistance={LIST_DRAW_DISTANCE}
          maintainVisibleContentPosition={{ disabled: true }}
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
