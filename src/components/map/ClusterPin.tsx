import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useThemeColors } from '@/hooks/useThemeColors';
import { getImpactBand, type ImpactBand } from '@/lib/scoring/impactBand';

import { MarkerFrame } from './MarkerFrame';

/** Pins within this many points of each other form a cluster. */
export const CLUSTER_RADIUS = 48;

/** The ring's width repeats the band for people who cannot tell its colour. */
const RING_WIDTHS: Record<ImpactBand, number> = { top: 5, high: 3.5, medium: 2.5, low: 1.5 };

type ClusterPinProps = { topScore: number; count: number };

/** A count inside a ring in the band of the cluster's highest score. */
export function ClusterPin({ topScore, count }: ClusterPinProps): ReactElement {
  const colors = useThemeColors();
  const band = getImpactBand(topScore);

  return (
    <MarkerFrame>
      <View
        className="size-10 items-center justify-center rounded-full bg-surface"
        style={{ borderColor: colors[`band-${band}`], borderWidth: RING_WIDTHS[band] }}
      >
        <AppText variant="time" allowFontScaling={false}>
          {count}
        </AppText>
      </View>
    </MarkerFrame>
  );
}
