import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** The material of controls that float above content. Android has no cheap backdrop blur. */
export function TranslucentSurface({
  className = '',
  children,
  ...viewProps
}: ViewProps): ReactElement {
  const hasBlur = Platform.OS !== 'android';

  return (
    <View
      className={`overflow-hidden border-hairline border-separator ${className}`}
      {...viewProps}
    >
      {hasBlur && <BlurView intensity={60} style={StyleSheet.absoluteFill} />}
      <View className={`absolute inset-0 bg-surface ${hasBlur ? 'opacity-85' : 'opacity-95'}`} />
      {children}
    </View>
  );
}
