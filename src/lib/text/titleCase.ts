const WORD_PATTERN = /[A-Za-zÀ-ÖØ-öø-ÿ\d]+(?:['’][A-Za-z]+)?/g;
const MINOR_WORDS = new Set(
  'a an and at by de del en for from in of on or the to vs with y'.split(' '),
);
/** Initialisms that the test for a missing vowel does not find. */
const INITIALISMS = new Set(
  `NY NYC NYPD FDNY DSNY NYCHA NYRR NYU NYSE CUNY MTA DOT USA YMCA FIFA LGBT LGBTQ LGBTQIA HIV
  BID MUTS II III IV`.split(/\s+/),
);
const VOWELLESS_ABBREVIATIONS = new Set('ST RD DR MT FT JR SR MR MRS PL LN CT SQ BLVD'.split(' '));
const COMMON_SHORT_WORDS = new Set('DAY END FEST FREE GOOD HOLD LIVE NEW PARK RAIN THE'.split(' '));
const CAPITALIZED_PREFIXES = new Map([
  ['mc', 'Mc'],
  ["o'", "O'"],
]);
/** In a mixed-case text, a lone upper-case word up to this long is taken for an initialism. */
const MAX_INITIALISM_LENGTH = 4;

function isUpperCase(word: string): boolean {
  return word === word.toUpperCase() && word !== word.toLowerCase();
}

function isInitialism(upperWord: string): boolean {
  if (INITIALISMS.has(upperWord)) return true;
  return /^[B-DF-HJ-NP-TV-XZ]{2,}$/.test(upperWord) && !VOWELLESS_ABBREVIATIONS.has(upperWord);
}

/** An ordinary word in upper case, as opposed to an initialism. */
function isUpperCaseProse(word = ''): boolean {
  if (!isUpperCase(word) || isInitialism(word)) return false;
  return word.length > MAX_INITIALISM_LENGTH || COMMON_SHORT_WORDS.has(word);
}

function capitalizeWord(lowerWord: string): string {
  const prefix = CAPITALIZED_PREFIXES.get(lowerWord.slice(0, 2)) ?? '';
  return (
    prefix + lowerWord.charAt(prefix.length).toUpperCase() + lowerWord.slice(prefix.length + 1)
  );
}

/** "SummerStage" and "DJs" are deliberate; "gAME" and "PArty" are typing errors. */
function hasDeliberateCase(word: string): boolean {
  return (
    /[a-z]/.test(word) && /.[A-Z]/.test(word) && !/^([a-z][A-Z]+|[A-Z]{2}[a-z]{3,})$/.test(word)
  );
}

/** "9TH" gives "9th" and "5k" gives "5K"; any other word with a digit is a code. */
function formatNumberWord(word: string, lowerWord: string): string {
  if (/^\d+(st|nd|rd|th)$/.test(lowerWord)) return lowerWord;
  return /^\d+k$/.test(lowerWord) ? word.toUpperCase() : word;
}

function isMinorWord(text: string, lowerWord: string, offset: number): boolean {
  if (!MINOR_WORDS.has(lowerWord) || offset + lowerWord.length === text.length) return false;
  // The first word of the text, or after a colon or a dash, starts a phrase.
  return /[\w.,] $/.test(text.slice(Math.max(0, offset - 2), offset));
}

/** Headline capitalization that keeps initialisms, ordinals and race distances as they are read. */
export function toTitleCase(text: string): string {
  const hasLowerCase = text !== text.toUpperCase();
  let words: string[] | undefined;
  let index = -1;

  return text.replace(WORD_PATTERN, (word, offset: number) => {
    index += 1;
    const lowerWord = word.toLowerCase();
    if (isMinorWord(text, lowerWord, offset)) return lowerWord;
    if (/\d/.test(word)) return formatNumberWord(word, lowerWord);

    const upperWord = word.toUpperCase();
    const capitalizedWord = capitalizeWord(lowerWord);
    if (word !== capitalizedWord && hasDeliberateCase(word)) return word;
    if (isInitialism(upperWord)) return upperWord;
    if (!hasLowerCase || word !== upperWord) return capitalizedWord;

    words ??= text.match(WORD_PATTERN) ?? [];
    const isInUpperCaseProse = [word, words[index - 1], words[index + 1]].some(isUpperCaseProse);
    return isInUpperCaseProse ? capitalizedWord : word;
  });
}
