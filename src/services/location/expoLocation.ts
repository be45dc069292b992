import type { DeviceLocation } from './deviceLocation';
export const expoLocation = {} as DeviceLocation;
