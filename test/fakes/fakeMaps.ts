import { createElement } from 'react';
import { Pressable, View } from 'react-native';

import { summarizePins } from '@/lib/geo/mapPins';
import type { Maps } from '@/services/maps/maps';

/** Each map is a view that carries its props; the day map has a button for each pin. */
export const fakeMaps: Maps = {
  isAvailable: true,
  RouteMap: (props) => createElement(View, { testID: 'route-map', ...props }),
  DayMap: (props) =>
    createElement(
      View,
      { testID: 'day-map', ...props },
      props.pins.map((pin) =>
        createElement(Pressable, {
          key: pin.key,
          testID: 'map-pin',
          accessibilityLabel: summarizePins([pin]).spokenLabel,
          onPress: () => props.onPinsPress([pin]),
        }),
      ),
    ),
};
