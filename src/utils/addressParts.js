// What the narrowest card holds on one line.
const FITS = 22;

// An ending such as ".com" is too short for a line of its own.
const BEFORE_DOT = /(?=\.[\w.-]{5})/;

const splitIfLong = (mark) => (part) => (part.length > FITS ? part.split(mark) : part);

/** Cuts `text` where its long e-mail addresses may wrap: before the @, and before the dots of a half that is still long. */
export function addressParts(text) {
  const parts = [''];
  for (const word of text.split(/(\s)/)) {
    const pieces = word.includes('@') ? [word].flatMap(splitIfLong(/(?=@)/)).flatMap(splitIfLong(BEFORE_DOT)) : [word];
    parts.push(parts.pop() + pieces[0], ...pieces.slice(1));
  }
  return parts;
}
