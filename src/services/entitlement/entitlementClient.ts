export type EntitlementClient = object;
