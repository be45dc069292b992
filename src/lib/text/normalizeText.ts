const COMBINING_MARKS = /[\u0300-\u036f]/g;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Lower-case words and numbers with single spaces: "St. Mary's  Café" gives "st marys cafe". */
export function buildMatchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/g, ' ')
    .trim();
}
