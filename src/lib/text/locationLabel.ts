import { formatEventName } from './displayName';

export function formatLocationLabel(locationText: string): string {
  return formatEventName(locationText.split(/:| between /)[0] ?? '');
}
