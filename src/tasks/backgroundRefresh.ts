import type { Services } from '@/services/services';
export function registerBackgroundRefresh(_services: Services): void {}
