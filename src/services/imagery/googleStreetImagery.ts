import { encode } from '@mapbox/polyline';

import type { GeocodeResult } from '@/lib/geo/geocode';
import { THEME_COLORS } from '@/lib/theme/colors';
import type { GoogleMapsConfig } from '@/services/googleMapsConfig';

import { IMAGE_SIZE, type StreetImagery } from './streetImagery';

type Parameter = [name: string, value: string | number];

const API_URL = 'https://maps.googleapis.com/maps/api';
const MAX_URL_LENGTH = 16_384;
const METADATA_TIMEOUT_MS = 5_000;
const SEARCH_RADIUS_M = 50;
const PIN_ZOOM = 16;
const NO_IMAGE_STATUSES = ['ZERO_RESULTS', 'NOT_FOUND'];
const SIZE = `${IMAGE_SIZE.width}x${IMAGE_SIZE.height}`;
const ROUTE_COLOR = THEME_COLORS.light.accent.replace('#', '0x');

const UNAVAILABLE_IMAGERY: StreetImagery = {
  findStreetImage: async () => null,
  getStaticMap: () => null,
};

function encodeParameters(parameters: Parameter[]): string {
  return parameters.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join('&');
}

/** Appends each path that fits within the URL limit; the main stretch comes first. */
function appendPaths(baseUrl: string, paths: GeocodeResult['paths']): string {
  return paths.reduce((url, path) => {
    const polyline = encode(path.map(([lon, lat]) => [lat, lon]));
    const style = `color:${ROUTE_COLOR}FF|weight:5`;
    const longerUrl = `${url}&${encodeParameters([['path', `${style}|enc:${polyline}`]])}`;
    return longerUrl.length <= MAX_URL_LENGTH ? longerUrl : url;
  }, baseUrl);
}

export function createGoogleStreetImagery(config: GoogleMapsConfig | null): StreetImagery {
  if (!config) return UNAVAILABLE_IMAGERY;
  const { apiKey, headers } = config;

  function buildUrl(path: string, parameters: Parameter[]): string {
    return `${API_URL}/${path}?${encodeParameters([...parameters, ['key', apiKey]])}`;
  }

  return {
    async findStreetImage({ lat, lon, bearingDeg }) {
      const search: Parameter[] = [
        ['location', `${lat},${lon}`],
        ['radius', SEARCH_RADIUS_M],
        ['source', 'outdoor'],
      ];
      const response = await fetch(buildUrl('streetview/metadata', search), {
        headers,
        signal: AbortSignal.timeout(METADATA_TIMEOUT_MS),
      });
      const { status }: { status: string } = await response.json();
      if (NO_IMAGE_STATUSES.includes(status)) return null;
      if (status !== 'OK') throw new Error(`Street View metadata answered with status ${status}`);

      // Without `return_error_code`, a missing image is a grey placeholder with HTTP 200.
      const view: Parameter[] = [
        ['size', SIZE],
        ['return_error_code', 'true'],
      ];
      if (bearingDeg !== null) view.push(['heading', bearingDeg]);
      return { uri: buildUrl('streetview', [...search, ...view]), headers };
    },

    getStaticMap({ lat, lon, paths }) {
      const view: Parameter[] = [
        ['size', SIZE],
        ['scale', 2],
        ['markers', `color:${ROUTE_COLOR}|${lat},${lon}`],
      ];
      // With paths and no zoom, Google fits the map to the route.
      if (paths.length === 0) view.push(['zoom', PIN_ZOOM]);
      return { uri: appendPaths(buildUrl('staticmap', view), paths), headers };
    },
  };
}
