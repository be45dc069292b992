import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds what depends on the environment to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const mapsKeys = {
    iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  };
  return { ...config, plugins: [...(config.plugins ?? []), ['react-native-maps', mapsKeys]] };
}
