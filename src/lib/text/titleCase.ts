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
/** In a mixed-case text, a lone upper-case word up to this long is taken for an initialism. */
const MAX_INITIALISM_LENGTH = 4;

function isUpperCase(word: string): boolean {
  return word === word.toUpperCase() && word !== word.toLowerCase();
}

function isInitialism(upperWord: string): boolean {
  if (INITIALISMS.has(upperWord)) return true;
  return /^[B-DF-HJ-NP-TV-XZ]{2,}$/.test(upperWord) && !VOWELLESS_ABBREVIATIONS.has(upperWord);
}

function isShoutedWord(word = ''): boolean {
  if (!isUpperCase(word) || isInitialism(word)) return false;
  return word.length > MAX_INITIALISM_LENGTH || COMMON_SHORT_WORDS.has(word);
}

function capitalizeWord(word: string): string {
  return word
    .toLowerCase()
    .replace(
      /^(mc|o')?(.)/,
      (_, prefix: string = '', letter: string) =>
        prefix.charAt(0).toUpperCase() + prefix.slice(1) + letter.toUpperCase(),
    );
}

/** "SummerStage" and "DJs" are deliberate; "gAME" and "PArty" are typing errors. */
function hasDeliberateCase(word: string): boolean {
  return (
    /[a-z]/.test(word) && /.[A-Z]/.test(word) && !/^([a-z][A-Z]+|[A-Z]{2}[a-z]{3,})$/.test(word)
  );
}

/** Headline capitalization that keeps initialisms, ordinals and race distances as they are read. */
export function toTitleCase(text: string): string {
  const words = text.match(WORD_PATTERN) ?? [];
  const hasLowerCase = text !== text.toUpperCase();
  let index = -1;

  return text.replace(WORD_PATTERN, (word, offset: number) => {
    index += 1;
    const upperWord = word.toUpperCase();
    const lowerWord = word.toLowerCase();
    if (/^\d+(st|nd|rd|th)$/.test(lowerWord)) return lowerWord;
    if (hasDeliberateCase(word)) return word;
    if (/^\d+k$/.test(lowerWord) || isInitialism(upperWord)) return upperWord;
    if (/\d/.test(word)) return word;

    const isInsidePhrase =
      index < words.length - 1 && /[\w.,] $/.test(text.slice(Math.max(0, offset - 2), offset));
    if (isInsidePhrase && MINOR_WORDS.has(lowerWord)) return lowerWord;

    const isShouted = [word, words[index - 1], words[index + 1]].some(isShoutedWord);
    return hasLowerCase && isUpperCase(word) && !isShouted ? word : capitalizeWord(word);
  });
}
