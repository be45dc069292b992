export type Sharing = object;
