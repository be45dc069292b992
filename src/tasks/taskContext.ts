import type { Services } from '@/services/services';
import type { AppStorage } from '@/storage/appStorage';

export type TaskContext = { services: Services; storage: AppStorage };
