/** Puts a no-break space between a number and its unit, as in "8:12 PM" or "2 h". */
export function bindUnits(text: string): string {
  return text.replace(/(\d) (?=(?:AM|PM|h|min|km)\b)/g, '$1\u00A0');
}
