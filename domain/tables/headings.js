import { PHRASES, WORDS } from './vocabulary.js';

const LONGEST_HEADING = 80;

/** Lower case, without accents. */
export const plainText = (text) => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

const MEANINGS = new Map(
  Object.entries(WORDS).flatMap(([meaning, words]) =>
    plainText(words)
      .split(/\s+/)
      .map((word) => [word, meaning]),
  ),
);

function meaningsOfWord(word) {
  if (MEANINGS.has(word)) return [MEANINGS.get(word)];
  for (let cut = word.length - 2; cut >= 3; cut -= 1) {
    const rest = MEANINGS.has(word.slice(0, cut)) && meaningsOfWord(word.slice(cut));
    if (rest) return [MEANINGS.get(word.slice(0, cut)), ...rest];
  }
  return null;
}

/** What a heading's words mean, and how many of them are not known. */
export function understand(heading) {
  const spaced = plainText(heading.slice(0, LONGEST_HEADING).replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1 $2'))
    .replace(/#/g, ' no ')
    .replace(/[$€£]/g, ' usd ')
    .replace(/\P{L}+/gu, ' ');
  const words = Object.entries(PHRASES).reduce((text, [word, phrase]) => text.replace(phrase, word), spaced);
  const known = words.split(' ').filter(Boolean).map(meaningsOfWord);
  return {
    meanings: known.flat().filter((meaning) => meaning && meaning !== 'filler'),
    unknownWords: known.filter((meanings) => !meanings).length,
  };
}

/** Whether a heading means just what a pattern such as 'price unit?' lists, where "?" marks what may be absent. */
export function fitsPattern({ meanings }, pattern) {
  const parts = pattern.split(' ');
  return (
    parts.every((part) => part.endsWith('?') || meanings.includes(part)) &&
    meanings.every((meaning) => parts.includes(meaning) || parts.includes(`${meaning}?`))
  );
}

/** Whether a quantity under this heading counts 'cases' or 'units'. */
export const unitOf = (heading) => (understand(heading).meanings.includes('case') ? 'cases' : 'units');
