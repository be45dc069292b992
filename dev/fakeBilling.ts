import type { Clock } from '@/services/clock/clock';
export function createFakeBilling(_scenario: URLSearchParams, _clock: Clock): object {
  return {};
}
