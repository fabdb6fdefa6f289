// The font sets a whole piece of text backwards if it is in Arabic or Hebrew script, digits too, and turns no bracket.

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const FORWARD_CHARACTERS = String.raw`(?:\p{N}|(?!${RIGHT_TO_LEFT.source})[\p{Lu}\p{Ll}\p{Lo}]\p{M}*)+`;
/** A number, or letters of another script, with the signs that belong to them. */
const FORWARD_STRETCH = new RegExp(
  String.raw`([+#\p{Sc}]?${FORWARD_CHARACTERS}(?:[.,:/'’&+٫٬-]${FORWARD_CHARACTERS})*[%°\p{Sc}]?)`,
  'u',
);
const LETTER = String.raw`(?:(?=\p{L})${RIGHT_TO_LEFT.source}[\p{M}ـ׳]*)`;
const SIGN = String.raw`[^\p{L}\p{M}׳()[\]«»]`;
const BRACKETED = String.raw`[([«](?:${LETTER}|${SIGN})*[)\]»]`;
/** Arabic or Hebrew words with the numbers and signs between them, and none after the last. */
const BACKWARD_STRETCH = new RegExp(
  String.raw`(${LETTER}(?:(?:${SIGN}|${BRACKETED})*?(?:${LETTER}|(?=.${SIGN}*${LETTER})${BRACKETED}))*)`,
  'u',
);
const TURNED = { '(': ')', ')': '(', '[': ']', ']': '[', '«': '»', '»': '«' };

const reversed = (text) => [...text].reverse().join('');

const setForwards = (piece) => (RIGHT_TO_LEFT.test(piece) ? [...piece] : [piece]);

function setBackwards(piece) {
  const turned = piece.replace(/./gu, (character) => TURNED[character] ?? character);
  return RIGHT_TO_LEFT.test(piece) ? turned : reversed(turned);
}

const backwardPieces = (word) =>
  word
    .split(FORWARD_STRETCH)
    .map((piece, index) => (index % 2 ? setForwards(piece) : setBackwards(piece)))
    .reverse()
    .flat()
    .filter(Boolean);

const withSpaces = (words) => words.flatMap((pieces, index) => (index > 0 ? [' ', ...pieces] : pieces));

/** A number or sign goes with the word before it. */
function setBackwardLine(line) {
  const runs = [];
  for (const word of line.split(' ')) {
    const letters = word.replace(/\P{L}/gu, '');
    const backwards = letters ? RIGHT_TO_LEFT.test(letters) : (runs.at(-1)?.backwards ?? true);
    const pieces = backwards ? backwardPieces(word) : setForwards(word);
    if (runs.at(-1)?.backwards === backwards) runs.at(-1).words.push(pieces);
    else runs.push({ backwards, words: [pieces] });
  }
  return withSpaces(runs.reverse().flatMap(({ backwards, words }) => (backwards ? words.reverse() : words)));
}

const setForwardLine = (line) =>
  line.split(BACKWARD_STRETCH).flatMap((part, index) => (index % 2 ? setBackwardLine(part) : setForwards(part)));

/** The pieces of one line of `paragraph`, from left to right. Its first letter gives every line its direction. */
export function inVisualOrder(line, paragraph) {
  if (!RIGHT_TO_LEFT.test(line)) return [line];
  const [firstLetter = ''] = paragraph.match(/\p{L}/u) ?? [];
  return (RIGHT_TO_LEFT.test(firstLetter) ? setBackwardLine(line) : setForwardLine(line)).filter(Boolean);
}
