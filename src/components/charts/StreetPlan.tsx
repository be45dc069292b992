import { type ReactElement, useId } from 'react';
import { Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import { SKY_COLORS } from '@/lib/theme/colors';

const HALF_LENGTH = 220;
const CURB_X = 21;
const FACADE_X = 29;
const GLOW_WIDTH = 26;
const LOT_GAP = 3;
const BACKYARD_DEPTH = 10;
const BLOCK_DEPTH = 104;
/** Schematic lots, as frontage and depth; the frontages sum to the street's length. */
const LOTS = [
  [52, 44],
  [34, 58],
  [44, 36],
  [28, 50],
  [46, 40],
  [32, 54],
  [40, 34],
  [30, 48],
  [50, 60],
  [38, 42],
  [46, 52],
] as const;

/** The lots of the right side, in two rows. The left side is the same, rotated by 180°. */
function traceLots(): string {
  let y = -HALF_LENGTH;
  let path = '';
  for (const [frontage, depth] of LOTS) {
    const height = frontage - LOT_GAP;
    path += `M${FACADE_X} ${y}h${depth}v${height}H${FACADE_X}z`;
    const rearX = FACADE_X + depth + BACKYARD_DEPTH;
    path += `M${rearX} ${y}H${FACADE_X + BLOCK_DEPTH}v${height}H${rearX}z`;
    y += frontage;
  }
  return path;
}

const LOTS_PATH = traceLots();
const FULL_LENGTH = { y: -HALF_LENGTH, height: 2 * HALF_LENGTH };

/** As seen when looking along the bearing. */
export type LitSide = 'left' | 'right' | 'both' | 'none';

type StreetPlanProps = { bearingDeg: number; litSide: LitSide };

/** A street from above, centred on the origin. */
export function StreetPlan({ bearingDeg, litSide }: StreetPlanProps): ReactElement {
  const { 'on-sky': white, 'golden-fill': amber } = useThemeColors();
  const glowId = useId();

  return (
    <G transform={`rotate(${bearingDeg})`}>
      <Defs>
        <LinearGradient id={glowId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={amber} stopOpacity={0} />
          <Stop offset="1" stopColor={amber} stopOpacity={0.5} />
        </LinearGradient>
      </Defs>
      <Rect x={-CURB_X} width={2 * CURB_X} {...FULL_LENGTH} fill={SKY_COLORS.night} opacity={0.4} />
      {(['right', 'left'] as const).map((side) => {
        const isLit = litSide === side || litSide === 'both';
        return (
          <G key={side} transform={side === 'left' ? 'rotate(180)' : undefined}>
            <Path d={LOTS_PATH} fill={white} opacity={0.08} />
            {isLit && (
              <Rect
                x={CURB_X - GLOW_WIDTH}
                width={GLOW_WIDTH}
                {...FULL_LENGTH}
                fill={`url(#${glowId})`}
              />
            )}
            <Rect
              x={CURB_X}
              width={FACADE_X - CURB_X - 2}
              {...FULL_LENGTH}
              fill={isLit ? amber : white}
              opacity={isLit ? 1 : 0.22}
            />
          </G>
        );
      })}
      <Line y1={-HALF_LENGTH} y2={HALF_LENGTH} stroke={white} opacity={0.3} strokeDasharray="7 9" />
    </G>
  );
}
