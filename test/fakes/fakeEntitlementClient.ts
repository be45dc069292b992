export function createFakeEntitlementClient(): object {
  return {};
}
