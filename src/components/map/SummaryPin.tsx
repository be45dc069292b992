import type { ReactElement } from 'react';

import type { MarkerSummary } from '@/lib/geo/mapPins';

import { ClusterPin } from './ClusterPin';
import { ScorePin } from './ScorePin';

export function SummaryPin({ summary }: { summary: MarkerSummary }): ReactElement {
  const { topScore, count, scorePoint } = summary;
  return scorePoint ? (
    <ScorePin score={topScore} count={count} />
  ) : (
    <ClusterPin topScore={topScore} count={count} />
  );
}
