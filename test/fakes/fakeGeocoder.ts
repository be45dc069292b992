export function createFakeGeocoder(): object {
  return {};
}
