import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AssignmentRow } from '@/components/assignments/AssignmentRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { DateHeading } from '@/components/headers/DateHeading';
import { AppText } from '@/components/text/AppText';
import { useOpenAssignment } from '@/hooks/useOpenAssignment';
import type { Assignment } from '@/lib/permits/assignment';
import { searchAssignments, type SearchEntry } from '@/lib/search/searchAssignments';
import { GUTTER, LIST_DRAW_DISTANCE } from '@/lib/theme/layout';
import { formatCount } from '@/utils/formatCount';

type SearchResultsProps = { entries: SearchEntry[]; query: string };

export const SearchResults = memo(function SearchResults({
  entries,
  query,
}: SearchResultsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const handleOpenAssignment = useOpenAssignment();
  const listRef = useRef<FlashListRef<Assignment>>(null);
  const matches = useMemo(() => searchAssignments(entries, query), [entries, query]);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function renderItem({ item, index }: { item: Assignment; index: number }): ReactElement {
    const previous = matches[index - 1];
    const isFirstRoutine = item.isRoutine && !previous?.isRoutine;
    return (
      <>
        {isFirstRoutine && (
          <AppText role="heading" variant="subtitle" color="secondary" className="px-4 pt-6">
            {formatCount(matches.length - index, 'routine permit')}
          </AppText>
        )}
        {(isFirstRoutine || item.date !== previous?.date) && <DateHeading date={item.date} />}
        <AssignmentRow isLocationShown assignment={item} onPress={handleOpenAssignment} />
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      role="region"
      aria-label={`Results for ${query}`}
      data={matches}
      renderItem={renderItem}
      keyExtractor={(assignment) => assignment.id}
      ListEmptyComponent={
        <EmptyState
          icon="magnify-close"
          title={`Nothing this week for “${query.trim()}”`}
          message="Try fewer words, a street or a park. Only events with a city permit appear."
        />
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
      drawDistance={LIST_DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
});
