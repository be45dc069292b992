import type { ConfigContext, ExpoConfig } from 'expo/config';

function assertProductionSettings(): void {
  const isProduction = [process.env.NODE_ENV, process.env.EAS_BUILD_PROFILE].includes('production');
  if (isProduction && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(
      "A production build needs EXPO_PUBLIC_API_URL, the https:// URL of Sidelight's server",
    );
  }
}

/** Adds what depends on the environment to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  assertProductionSettings();
  const mapsKeys = {
    iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  };
  return { ...config, plugins: [...(config.plugins ?? []), ['react-native-maps', mapsKeys]] };
}
