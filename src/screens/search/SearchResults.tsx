import { type ReactElement, useRef } from 'react';
import type { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AssignmentRow } from '@/components/assignments/AssignmentRow';
import { DateHeading } from '@/components/headers/DateHeading';
import { ProgressiveList } from '@/components/lists/ProgressiveList';
import { AppText } from '@/components/text/AppText';
import { useOpenAssignment } from '@/hooks/useOpenAssignment';
import type { Assignment } from '@/lib/permits/assignment';
import { searchAssignments } from '@/lib/search/searchAssignments';
import { GUTTER } from '@/lib/theme/layout';
import { formatCount } from '@/utils/formatCount';

import { EmptyResults } from './EmptyResults';
import { useSearchIndex } from './useSearchIndex';

export function SearchResults({ query }: { query: string }): ReactElement {
  const { entries, isComplete } = useSearchIndex();
  const insets = useSafeAreaInsets();
  const handleOpenAssignment = useOpenAssignment();
  const listRef = useRef<FlatList<Assignment>>(null);
  const matches = searchAssignments(entries, query);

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
    <ProgressiveList
      ref={listRef}
      role="region"
      aria-label={`Results for ${query}`}
      data={matches}
      renderItem={renderItem}
      contentKey={query}
      ListEmptyComponent={<EmptyResults query={query} isIndexComplete={isComplete} />}
      contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
