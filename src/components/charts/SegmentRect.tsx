import type { ReactElement } from 'react';
import { Rect, type RectProps } from 'react-native-svg';

import type { Segment } from '@/lib/light/timeline';
import { formatPercent } from '@/utils/formatPercent';

/** A rectangle over a segment of its SVG's width, so that a chart needs no layout pass. */
export function SegmentRect({
  segment: { start, end },
  ...rectProps
}: RectProps & { segment: Segment }): ReactElement {
  return <Rect x={formatPercent(start)} width={formatPercent(end - start)} {...rectProps} />;
}
