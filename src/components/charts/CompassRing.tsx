import type { ReactElement } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import { getDaylight } from '@/lib/light/lightTimes';
import { computeSunPosition, type LightSite } from '@/lib/light/streetLight';
import { FONT_FAMILIES } from '@/lib/theme/typography';
import type { TimeSpan } from '@/lib/time/timeSpan';
import { toRadians } from '@/utils/angle';

export const RING_RADIUS = 86;

const LETTER_RADIUS = RING_RADIUS + 14;
const LETTER_SIZE = 12;

function projectAzimuth(azimuthDeg: number, radius: number): { x: number; y: number } {
  const angle = toRadians(azimuthDeg);
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** The horizon around the origin, north up, with the sun's path from sunrise to sunset. */
export function CompassRing({ site }: { site: LightSite }): ReactElement {
  const colors = useThemeColors();
  const { point, light } = site;

  function traceSunPath({ startMs, endMs }: TimeSpan): string {
    const startDeg = computeSunPosition(startMs, point).azimuthDeg;
    const endDeg = computeSunPosition(endMs, point).azimuthDeg;
    const start = projectAzimuth(startDeg, RING_RADIUS);
    const end = projectAzimuth(endDeg, RING_RADIUS);
    const largeArcFlag = Number(endDeg - startDeg > 180);
    return `M${start.x} ${start.y}A${RING_RADIUS} ${RING_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
  }

  return (
    <G fill="none" strokeLinecap="round">
      <Circle r={RING_RADIUS} stroke={colors['on-sky']} opacity={0.5} strokeDasharray="0.5 5" />
      <Path
        d={traceSunPath(getDaylight(light))}
        stroke={colors['on-sky']}
        strokeWidth={1.5}
        opacity={0.7}
      />
      <Path
        d={traceSunPath(light.morningGolden) + traceSunPath(light.eveningGolden)}
        stroke={colors['golden-on-sky']}
        strokeWidth={4}
      />
      {['N', 'E', 'S', 'W'].map((letter, index) => {
        const { x, y } = projectAzimuth(index * 90, LETTER_RADIUS);
        return (
          <Text
            key={letter}
            x={x}
            y={y + LETTER_SIZE / 3}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.extraBold}
            fontSize={LETTER_SIZE}
            fill={colors['on-sky']}
          >
            {letter}
          </Text>
        );
      })}
    </G>
  );
}
