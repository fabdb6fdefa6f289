// What programs and people write in a cell that has no value.

const DASH = /^(-+|–|—)$/;
const PLACEHOLDER = /^(#?n\/a|n\.a\.|<na>|\\n|#nv|#n\/d|#н\/д|\((blank|null|leer)\))$/i;
// Only as programs spell them: NAN is a brand.
const PROGRAMS_WORD = /^(null|NULL|nan|NaN)$/;
const MAY_BE_A_NAME = /^(na|nan|null|none)$/i;

export const isDash = (cell) => DASH.test(cell);

export const isBlank = (cell) => cell === '' || isDash(cell) || PLACEHOLDER.test(cell) || PROGRAMS_WORD.test(cell);

/** Whether a cell such as "NA" is blank unless it is a name or a code. */
export const mayBeBlank = (cell) => MAY_BE_A_NAME.test(cell);
