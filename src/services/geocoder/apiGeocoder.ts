export function createApiGeocoder(_apiUrl: string): object {
  return {};
}
