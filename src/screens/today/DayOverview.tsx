import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { daySummaryAtom, filteredAssignmentsAtom } from '@/atoms/dayAtoms';
import { FilterChips } from '@/components/filters/FilterChips';

import { ListSummary } from './ListSummary';
import { PriorityRuler } from './PriorityRuler';
import { SkyPanel } from './SkyPanel';
import { StaleDataNotice } from './StaleDataNotice';

/** Everything between the week strip and the first row. */
export function DayOverview(): ReactElement {
  const summary = useAtomValue(daySummaryAtom);
  const assignments = useAtomValue(filteredAssignmentsAtom);

  return (
    <View>
      <View className="gap-2.5 px-4 pb-1">
        <StaleDataNotice />
        <SkyPanel />
        {summary && summary.topScore !== null && <PriorityRuler topScore={summary.topScore} />}
      </View>
      {summary && <FilterChips />}
      {summary && assignments.length > 0 && (
        <ListSummary matchCount={assignments.length} totalCount={summary.listedCount} />
      )}
    </View>
  );
}
