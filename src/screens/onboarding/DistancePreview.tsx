import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { SkyGradient } from '@/components/surfaces/SkyGradient';
import { formatDistance } from '@/lib/geo/distance';
import { getImpactBand } from '@/lib/scoring/impactBand';
import { THEME_COLORS } from '@/lib/theme/colors';
import { FONT_FAMILIES } from '@/lib/theme/typography';

const UNITS_PER_KM = 50;
const RING_RADII_KM = [1, 2, 3];
const PIN = { width: 104, height: 36 };
const PINS = [
  { score: 96, x: 62, y: -104 },
  { score: 79, x: -92, y: -36 },
  { score: 61, x: 78, y: 122 },
];
/** Manhattan's avenues run this far east of north. */
const GRID_BEARING_DEG = 29;
const GRID_PATH = Array.from({ length: 41 }, (_, index) => index - 20)
  .map((index) => `M${index * 62} -500V500M-500 ${index * 24}H500`)
  .join('');

/** The picture lies on the sky, which is the same in both themes. */
const COLORS = THEME_COLORS.light;

/** A street grid around the user, with the distances to three example assignments. */
export function DistancePreview(): ReactElement {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel="Example map of three assignments around you, each with its distance"
      className="absolute inset-0"
    >
      <SkyGradient />
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="-180 -215 360 390">
        <Path
          d={GRID_PATH}
          transform={`rotate(${GRID_BEARING_DEG})`}
          stroke={COLORS['on-sky']}
          strokeOpacity={0.09}
          strokeWidth={2}
        />
        {RING_RADII_KM.map((radiusKm) => (
          <Circle
            key={radiusKm}
            r={radiusKm * UNITS_PER_KM}
            fill={COLORS['on-sky']}
            fillOpacity={0.05}
            stroke={COLORS['on-sky']}
            strokeOpacity={0.25}
          />
        ))}
        {PINS.map(({ score, x, y }) => (
          <G key={score} transform={`translate(${x} ${y})`}>
            <Line
              x2={-x}
              y2={-y}
              stroke={COLORS['on-sky']}
              strokeWidth={2.5}
              strokeDasharray="0.5 7"
              strokeLinecap="round"
            />
            <Rect
              {...PIN}
              x={-PIN.width / 2}
              y={-PIN.height / 2}
              rx={PIN.height / 2}
              fill={COLORS.surface}
            />
            <Text
              x={-40}
              y={7}
              fontFamily={FONT_FAMILIES.black}
              fontSize={20}
              fill={COLORS[`band-${getImpactBand(score)}`]}
            >
              {score}
            </Text>
            <Text x={-8} y={5} fontFamily={FONT_FAMILIES.bold} fontSize={15} fill={COLORS.label}>
              {formatDistance(Math.hypot(x, y) / UNITS_PER_KM)}
            </Text>
          </G>
        ))}
        <Circle r={11} fill={THEME_COLORS.dark.accent} stroke={COLORS['on-sky']} strokeWidth={4} />
      </Svg>
    </View>
  );
}
