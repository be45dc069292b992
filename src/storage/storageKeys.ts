/** Every persisted key. A value that ends in ":" is the prefix of a family of keys. */
export const STORAGE_KEYS = {
  formatVersion: 'formatVersion',
  permitManifest: 'permitManifest',
  permitDay: 'permitDay:',
  nameHistory: 'nameHistory',
  geocodeResult: 'geocodeResult:',
  geocodeCompletedFetch: 'geocodeResult:completedFetch',
  planItem: 'planItem:',
  settings: 'settings',
  entitlement: 'entitlement',
  scheduledAlerts: 'scheduledAlerts',
} as const;
