import { applicationId } from 'expo-application';
import { Platform } from 'react-native';

export type GoogleMapsConfig = {
  apiKey: string;
  /** Identify the app to Google, so that a key restricted to the app accepts its requests. */
  headers: Record<string, string>;
};

/** Null in a build without a Maps key for this platform. */
export function readGoogleMapsConfig(): GoogleMapsConfig | null {
  if (Platform.OS === 'ios') {
    const apiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY;
    return apiKey ? { apiKey, headers: { 'X-Ios-Bundle-Identifier': applicationId ?? '' } } : null;
  }
  const apiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY;
  const fingerprint = process.env.EXPO_PUBLIC_ANDROID_CERT_SHA1 ?? '';
  const headers = {
    'X-Android-Package': applicationId ?? '',
    'X-Android-Cert': fingerprint.replaceAll(':', ''),
  };
  return apiKey ? { apiKey, headers } : null;
}
