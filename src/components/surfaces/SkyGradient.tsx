import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { SKY_COLORS } from '@/lib/theme/colors';

const GLOWS = [
  { name: 'sunrise', centerX: '0%' },
  { name: 'sunset', centerX: '100%' },
] as const;

/** Fills its parent with a sky that glows at sunrise on the left and at sunset on the right. */
export function SkyGradient({ isNight = false }: { isNight?: boolean }): ReactElement {
  const id = useId();

  return (
    <View aria-hidden className="absolute inset-0" style={{ backgroundColor: SKY_COLORS.horizon }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={isNight ? SKY_COLORS.night : SKY_COLORS.day} />
            <Stop offset="1" stopColor={SKY_COLORS.horizon} />
          </LinearGradient>
          {GLOWS.map(({ name, centerX }) => (
            <RadialGradient
              key={name}
              id={id + name}
              cx={centerX}
              cy="105%"
              fx={centerX}
              fy="105%"
              r="52%"
            >
              <Stop offset="0" stopColor={SKY_COLORS[name]} />
              <Stop offset="1" stopColor={SKY_COLORS[name]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
        {GLOWS.map(({ name }) => (
          <Rect key={name} width="100%" height="100%" fill={`url(#${id + name})`} />
        ))}
      </Svg>
    </View>
  );
}
