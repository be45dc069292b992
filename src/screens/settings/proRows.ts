/** The rows that the Pro group shows both locked and unlocked. */
export const PRO_ROWS = {
  highAlerts: { label: 'High-priority alerts', icon: 'flash-outline' },
  radius: { label: 'Alert radius', icon: 'radar' },
  savedFilters: { label: 'Saved filters', icon: 'filter-outline' },
} as const;
