export type Clock = {
  getNowMs: () => number;
  /** The device's 12- or 24-hour setting. */
  is24Hour: () => boolean;
};
