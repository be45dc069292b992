export function createApiEntitlementClient(_apiUrl: string): object {
  return {};
}
