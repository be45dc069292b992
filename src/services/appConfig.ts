export type AppConfig = {
  apiUrl: string;
  openDataUrl: string;
  openDataAppToken: string | undefined;
};

const NYC_OPEN_DATA_URL = 'https://data.cityofnewyork.us';

/** Reads the settings that the bundler inlines from the environment. */
export function readAppConfig(apiUrl = process.env.EXPO_PUBLIC_API_URL): AppConfig {
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set; it is the Sidelight server's URL");
  return {
    apiUrl,
    openDataUrl: process.env.EXPO_PUBLIC_OPEN_DATA_URL || NYC_OPEN_DATA_URL,
    openDataAppToken: process.env.EXPO_PUBLIC_OPEN_DATA_APP_TOKEN || undefined,
  };
}
