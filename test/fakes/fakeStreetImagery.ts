export function createFakeStreetImagery(_scenario: URLSearchParams): object {
  return {};
}
