import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import type { Category } from '@/lib/permits/category';

import { getScene } from './getScene';
import { type Layer, SCENE_HEIGHT, SCENE_WIDTH } from './parts/layers';

/** The canvas is a square whose bottom is the scene's frame. */
const CANVAS_TOP = SCENE_HEIGHT - SCENE_WIDTH;
const SKY_OFFSETS = [0, 0.4, 0.65, 0.85];
const GLOW_RADIUS_RATIO = 2.8;

function renderLayer({ path, color, strokeWidth, transform }: Layer, index: number): ReactElement {
  const paint = strokeWidth
    ? ({
        fill: 'none',
        stroke: color,
        strokeWidth,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      } as const)
    : { fill: color };
  return <Path key={index} d={path} transform={transform} {...paint} />;
}

/** Fills its parent, cropping the sky of a parent that is wider than it is tall. */
export function CategoryIllustration({ category }: { category: Category }): ReactElement {
  const id = useId();
  const { skyColors, sun, layers } = getScene(category);

  return (
    <View aria-hidden testID="category-illustration" className="absolute inset-0 overflow-hidden">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${CANVAS_TOP} ${SCENE_WIDTH} ${SCENE_WIDTH}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            {skyColors.map((color, index) => (
              <Stop key={color} offset={SKY_OFFSETS[index]} stopColor={color} />
            ))}
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0.2} stopColor={sun.color} stopOpacity={0.45} />
            <Stop offset={0.55} stopColor={sun.color} stopOpacity={0.12} />
            <Stop offset={1} stopColor={sun.color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect y={CANVAS_TOP} width={SCENE_WIDTH} height={SCENE_WIDTH} fill={`url(#${id}sky)`} />
        <Circle cx={sun.x} cy={sun.y} r={sun.radius * GLOW_RADIUS_RATIO} fill={`url(#${id}glow)`} />
        <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={sun.color} />
        {layers.map(renderLayer)}
      </Svg>
    </View>
  );
}
