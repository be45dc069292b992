export type StreetImagery = object;
