import type { GeocodeResult } from '@/lib/geo/geocode';

export type RemoteImage = { uri: string; headers?: Record<string, string> };

/** Every image has this size, so a slot of the same ratio never crops its attribution. */
export const IMAGE_SIZE = { width: 640, height: 440 };

export type StreetImagery = {
  /** Null when no street-level image exists at the point; rejects when the look-up fails. */
  findStreetImage: (result: GeocodeResult) => Promise<RemoteImage | null>;
  /** A map of the pin and the route. Null in a build without a Maps key. */
  getStaticMap: (result: GeocodeResult) => RemoteImage | null;
};
