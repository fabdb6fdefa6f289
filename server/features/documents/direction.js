// The font sets a whole piece of text backwards if it is in Arabic or Hebrew script, digits too, and turns no bracket.

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const FORWARD_CHARACTERS = String.raw`(?:\p{N}|(?!${RIGHT_TO_LEFT.source})[\p{Lu}\p{Ll}\p{Lo}]\p{M}*)+`;
/** A number, or letters of another script, with the signs that belong to them. */
const FORWARD_STRETCH = new RegExp(
  String.raw`([+#\p{Sc}]?${FORWARD_CHARACTERS}(?:[.,:/'’&+٫٬-]${FORWARD_CHARACTERS})*[%°\p{Sc}]?)`,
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

/** A line's words from left to right, each as its pieces. A number or sign goes with the word before it. */
export function inVisualOrder(line) {
  if (!RIGHT_TO_LEFT.test(line)) return [[line]];
  const runs = [];
  for (const word of line.split(' ')) {
    const letters = word.replace(/\P{L}/gu, '');
    const backwards = letters ? RIGHT_TO_LEFT.test(letters) : (runs.at(-1)?.backwards ?? RIGHT_TO_LEFT.test(word));
    const pieces = backwards ? backwardPieces(word) : setForwards(word);
    if (runs.at(-1)?.backwards === backwards) runs.at(-1).words.push(pieces);
    else runs.push({ backwards, words: [pieces] });
  }
  if (runs[0].backwards) runs.reverse();
  return runs.flatMap(({ backwards, words }) => (backwards ? words.reverse() : words));
}
