export function createFakeSharing(_scenario: URLSearchParams): object {
  return {};
}
