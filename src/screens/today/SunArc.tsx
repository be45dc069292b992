import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import type { LightTimes } from '@/lib/light/lightTimes';
import { SKY_COLORS } from '@/lib/theme/colors';
import type { TimeSpan } from '@/lib/time/timeSpan';

const HEIGHT = 58;
const HORIZON_Y = 50;
const APEX_Y = 13;
const INSET_RATIO = 0.08;
const SEGMENT_COUNT = 24;

type SunArcProps = { light: LightTimes; nowMs: number };

/** The sun's path from sunrise to sunset, with both golden hours and, by day, the sun itself. */
export function SunArc({ light, nowMs }: SunArcProps): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);

  const { sunriseMs, sunsetMs, morningGolden, eveningGolden } = light;
  const sun = nowMs >= sunriseMs && nowMs <= sunsetMs && projectInstant(nowMs);

  function projectInstant(epochMs: number): { x: number; y: number } {
    const progress = (epochMs - sunriseMs) / (sunsetMs - sunriseMs);
    return {
      x: width * (INSET_RATIO + progress * (1 - 2 * INSET_RATIO)),
      y: HORIZON_Y - (HORIZON_Y - APEX_Y) * 4 * progress * (1 - progress),
    };
  }

  function traceSpan({ startMs, endMs }: TimeSpan): string {
    return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
      const { x, y } = projectInstant(startMs + ((endMs - startMs) * index) / SEGMENT_COUNT);
      return `${x},${y}`;
    }).join(' ');
  }

  return (
    <View
      className="absolute inset-x-0 top-0"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT} fill="none" strokeLinecap="round">
        <Polyline
          points={traceSpan({ startMs: morningGolden.endMs, endMs: eveningGolden.startMs })}
          stroke={colors['on-sky']}
          strokeOpacity={0.45}
          strokeWidth={1.5}
          strokeDasharray="1.5 5"
        />
        {[morningGolden, eveningGolden].map((span) => (
          <Polyline
            key={span.startMs}
            points={traceSpan(span)}
            stroke={colors['golden-fill']}
            strokeWidth={4}
          />
        ))}
        {sun && <Circle cx={sun.x} cy={sun.y} r={12} fill={SKY_COLORS.sun} fillOpacity={0.25} />}
        {sun && <Circle cx={sun.x} cy={sun.y} r={6.5} fill={SKY_COLORS.sun} />}
      </Svg>
    </View>
  );
}
