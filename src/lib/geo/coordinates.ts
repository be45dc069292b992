export type Coordinates = { lat: number; lon: number };

export const CITY_CENTER: Coordinates = { lat: 40.7128, lon: -74.006 };
