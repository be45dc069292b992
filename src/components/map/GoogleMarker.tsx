import { type ReactElement, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';

/** Long enough for the content to be laid out and drawn after the marker mounts. */
export const MARKER_TRACKING_MS = 600;

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * Google draws a marker as a bitmap of its content. A bitmap taken before layout is blank or
 * clipped, and retaking it on each frame is slow, so the marker tracks its content only briefly
 * after mounting and after a theme change. Any other change of content needs a new `key`.
 */
export function GoogleMarker(markerProps: MapMarkerProps): ReactElement {
  const theme = useColorScheme() ?? 'light';
  const [drawnTheme, setDrawnTheme] = useState<string | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDrawnTheme(theme), MARKER_TRACKING_MS);
    return () => clearTimeout(timeoutId);
  }, [theme]);

  return (
    <Marker anchor={CENTER_ANCHOR} tracksViewChanges={drawnTheme !== theme} {...markerProps} />
  );
}
