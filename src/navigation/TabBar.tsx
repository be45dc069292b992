import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { TranslucentSurface } from '@/components/surfaces/TranslucentSurface';
import { AppText } from '@/components/text/AppText';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { TabParamList } from '@/lib/routes';
import { COMPACT_MAX_FONT_SCALE, TAB_BAR_HEIGHT } from '@/lib/theme/layout';

const TAB_ICONS: Record<keyof TabParamList, { idle: IconName; selected: IconName }> = {
  Today: { idle: 'white-balance-sunny', selected: 'white-balance-sunny' },
  Map: { idle: 'map-outline', selected: 'map' },
  Plan: { idle: 'star-outline', selected: 'star' },
  Kit: { idle: 'camera-outline', selected: 'camera' },
  Settings: { idle: 'cog-outline', selected: 'cog' },
};

/** A capsule that floats above the content. Screens keep clear of it with `useTabBarInset`. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { page } = useThemeColors();
  const bottom = useTabBarInset() - TAB_BAR_HEIGHT;

  return (
    <View className="absolute inset-x-0 bottom-0 px-4" style={{ paddingBottom: bottom }}>
      <LinearGradient
        colors={[`${page}00`, page]}
        locations={[0, 0.85]}
        style={StyleSheet.absoluteFill}
      />
      <TranslucentSurface
        role="tablist"
        aria-label="Sections"
        className="flex-row rounded-full p-1"
        style={{ height: TAB_BAR_HEIGHT }}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'secondary';
          const icons = TAB_ICONS[name as keyof TabParamList];

          function handlePress(): void {
            // Lists scroll to their top when their own tab emits this event.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(name);
          }

          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={name}
              onPress={handlePress}
              className={`flex-1 items-center justify-center rounded-full ${isSelected ? 'bg-accent-soft' : 'bg-transparent'}`}
            >
              <Icon name={isSelected ? icons.selected : icons.idle} size={23} color={color} />
              <AppText
                variant="caption"
                color={color}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </TranslucentSurface>
    </View>
  );
}
