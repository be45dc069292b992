import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import { getDaylight, type LightTimes } from '@/lib/light/lightTimes';
import { projectSpan } from '@/lib/light/timeline';
import { SKY_COLORS } from '@/lib/theme/colors';
import type { TimeSpan } from '@/lib/time/timeSpan';

import { SegmentRect } from './SegmentRect';

const DAYLIGHT_COLOR = '#8FC1F5';

type SkyBarProps = { light: LightTimes; axis: TimeSpan; height: number };

/** Night, daylight and both golden hours along `axis`. */
export function SkyBar({ light, axis, height }: SkyBarProps): ReactElement {
  const colors = useThemeColors();
  const layers = [
    { span: getDaylight(light), fill: DAYLIGHT_COLOR },
    { span: light.morningGolden, fill: colors['golden-fill'] },
    { span: light.eveningGolden, fill: colors['golden-fill'] },
  ];

  return (
    <View className="overflow-hidden rounded-full" style={{ backgroundColor: SKY_COLORS.horizon }}>
      <Svg width="100%" height={height}>
        {layers.map(({ span, fill }, index) => (
          <SegmentRect key={index} segment={projectSpan(span, axis)} height={height} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
