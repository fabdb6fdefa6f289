import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const openFace = (name) => openSync(createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));

// Opened once, since reading a font's tables costs more than drawing a document.
export const FACES = { regular: openFace('DejaVuSansCondensed'), bold: openFace('DejaVuSansCondensed-Bold') };

const visible = (text) => text.normalize('NFC').replace(/\p{Default_Ignorable_Code_Point}/gu, '');

const lacking = (face, text) =>
  [...new Set(text.match(/[^\s -~]/gu))].filter((character) => !face.hasGlyphForCodePoint(character.codePointAt(0)));

/** The distinct characters of `text` that documents cannot print. */
export const unprintable = (text) => lacking(FACES.regular, visible(text));

export const fitsBold = (text) => lacking(FACES.bold, text).length === 0;

const codeOf = (character) => `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

/** `text` with its Unicode number in place of each character that cannot be printed, so that none goes missing. */
export const printable = (text) =>
  unprintable(text).reduce((result, character) => result.replaceAll(character, codeOf(character)), visible(text));
