import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Line, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import type { LightSite, StreetLight } from '@/lib/light/streetLight';
import { SKY_COLORS } from '@/lib/theme/colors';
import { toRadians } from '@/utils/angle';
import { clamp } from '@/utils/clamp';

import { CompassRing, RING_RADIUS } from './CompassRing';
import { type LitSide, StreetPlan } from './StreetPlan';

const WIDTH = 360;
const HEIGHT = 232;
const FRAME = { x: -WIDTH / 2, y: -HEIGHT / 2, width: WIDTH, height: HEIGHT };
/** Concentric discs that stand for open ground where there is no street. */
const GROUND_RADII = [30, 58, RING_RADIUS, 126, 170];
const FIGURE_HEIGHT = 16;
const MAX_SHADOW_LENGTH = 54;
/** The sky takes its sunrise or sunset colour below this altitude. */
const WARM_SKY_ALTITUDE_DEG = 14;

type StreetLightDiagramProps = { site: LightSite; streetLight: StreetLight };

type SunGlowProps = { rotation: string; color: string; radius: number; opacity: number };

function SunGlow({ rotation, color, radius, opacity }: SunGlowProps): ReactElement {
  const id = useId();
  return (
    <G transform={rotation}>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset="0" stopColor={color} />
          <Stop offset="0.4" stopColor={color} stopOpacity={0.45} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cy={-RING_RADIUS} r={radius} fill={`url(#${id})`} opacity={opacity} />
    </G>
  );
}

function getLitSide(streetLight: StreetLight, bearingDeg: number): LitSide {
  if (streetLight.kind === 'along') return 'both';
  if (streetLight.kind !== 'across') return 'none';
  return Math.sin(toRadians(streetLight.sidewalkAzimuthDeg - bearingDeg)) > 0 ? 'right' : 'left';
}

/** The street from above, north up: the sun's direction, the sidewalk it faces, a person's shadow. */
export function StreetLightDiagram({ site, streetLight }: StreetLightDiagramProps): ReactElement {
  const colors = useThemeColors();

  const { bearingDeg } = site;
  const { azimuthDeg, altitudeDeg } = streetLight.sun;
  const isNight = streetLight.kind === 'night';
  const warmth = clamp(1 - altitudeDeg / WARM_SKY_ALTITUDE_DEG, 0, 1);
  const warmColor = SKY_COLORS[azimuthDeg < 180 ? 'sunrise' : 'sunset'];
  const shadowLength = Math.min(
    MAX_SHADOW_LENGTH,
    FIGURE_HEIGHT / Math.tan(toRadians(Math.max(1, altitudeDeg))),
  );
  const rotation = `rotate(${azimuthDeg})`;

  return (
    <View
      aria-hidden
      style={{
        aspectRatio: WIDTH / HEIGHT,
        backgroundColor: isNight ? SKY_COLORS.night : SKY_COLORS.day,
      }}
    >
      <Svg width="100%" height="100%" viewBox={Object.values(FRAME).join(' ')}>
        {!isNight && (
          <>
            <Rect {...FRAME} fill={SKY_COLORS.horizon} opacity={warmth} />
            <SunGlow rotation={rotation} color={warmColor} radius={280} opacity={warmth} />
          </>
        )}
        {bearingDeg === null ? (
          GROUND_RADII.map((radius) => (
            <Circle key={radius} r={radius} fill={colors['on-sky']} opacity={0.045} />
          ))
        ) : (
          <StreetPlan bearingDeg={bearingDeg} litSide={getLitSide(streetLight, bearingDeg)} />
        )}
        <CompassRing site={site} />
        {!isNight && (
          <>
            <SunGlow
              rotation={rotation}
              color={colors['golden-on-sky']}
              radius={40}
              opacity={0.6}
            />
            <G transform={rotation} strokeLinecap="round">
              <Line
                y1={-RING_RADIUS}
                y2={-10}
                stroke={SKY_COLORS.sun}
                strokeWidth={2}
                strokeDasharray="0.5 6"
              />
              <Line y2={shadowLength} stroke={SKY_COLORS.night} strokeWidth={8} opacity={0.85} />
              <Circle cy={-RING_RADIUS} r={11} fill={SKY_COLORS.sun} />
            </G>
          </>
        )}
        <Circle r={5} fill={colors['on-sky']} />
      </Svg>
    </View>
  );
}
