const ORDINAL_WORDS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');

/** The ordinals that avenue names spell out: "fifth" maps to "5". */
export const NUMBER_BY_ORDINAL = new Map(
  ORDINAL_WORDS.map((word, index) => [word, String(index + 1)]),
);
