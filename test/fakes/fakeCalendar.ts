export function createFakeCalendar(_scenario: URLSearchParams): object {
  return {};
}
