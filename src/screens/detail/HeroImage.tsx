import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { CategoryIllustration } from '@/components/illustrations/CategoryIllustration';
import type { Assignment } from '@/lib/permits/assignment';
import { CATEGORY_LABELS } from '@/lib/permits/category';
import { TRANSITION_MS } from '@/lib/theme/layout';

import { useHeroImage } from './useHeroImage';

const IMAGE_LABELS = { street: 'Street view', map: 'Map' };

/** The illustration, and over it the street image or the static map once one has loaded. */
export function HeroImage({ assignment }: { assignment: Assignment }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { image, handleImageError } = useHeroImage(assignment);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);

  const isLoaded = image?.source.uri === loadedUri;
  const label = isLoaded
    ? `${IMAGE_LABELS[image.kind]} of ${assignment.locationLabel}`
    : `${CATEGORY_LABELS[assignment.category]} illustration`;

  return (
    <View accessible role="img" accessibilityLabel={label} className="flex-1 overflow-hidden">
      <CategoryIllustration category={assignment.category} />
      {image && (
        <Animated.View
          key={image.kind}
          aria-hidden
          style={[
            StyleSheet.absoluteFill,
            {
              opacity: Number(isLoaded),
              transitionProperty: 'opacity',
              transitionDuration: isMotionReduced ? 0 : TRANSITION_MS,
            },
          ]}
        >
          {/* Google's terms forbid storing its imagery and cropping its attribution. */}
          <Image
            testID={`hero-${image.kind}`}
            source={image.source}
            cachePolicy="none"
            contentFit="contain"
            onLoad={() => setLoadedUri(image.source.uri)}
            onError={handleImageError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      )}
    </View>
  );
}
