import { isBlank } from './blanks.js';
import { plainText, understand } from './headings.js';

// What a heading, or the word in a row's unit column, says of whether a quantity counts units or cases.

const OTHER_PACK =
  /\b(tray|pall?et|pack(?!ed)|outer|bundle|shrink|sleeve|layer|slab|doz|gebinde|bandeja|fard[eo]|zgrzew)|пал+ет|поддон|упаков/;
const PART_OR_MULTIPLE = /^\d|\b(half|inner|split)\b/;
const SIZE = /\d+([.,]\d+)? ?(ml|cl|l|ltr|lit(re|er)s?|g|gr|kg|(fl )?oz|lbs?|мл|л|г|кг)(?!\p{L})/u;
const JUST_UNIT = /^(unit[aes]?|unidade?|jedn(ostka)?|ед(иница)?)\.?$/;
const MAY_BE_MONEY = /amount/i;
// Goods are sold or shipped, while "Sales" and "Invoiced" are as often money.
const OF_GOODS = /sold|delivered|shipped|verkauft|absatz|vendid|vendu|verkocht|sprzedana|продано/i;

export const namesOtherPack = (text) => OTHER_PACK.test(plainText(text.replace(/(\p{Ll})(\p{Lu})|_/gu, '$1 $2')));

const isOneSize = (text) => plainText(text).replace(SIZE, '') === '';

/** 'units' or 'cases' for a word such as "EA" or "CS", and null for one that is neither for sure. */
export function measureOf(text) {
  if (namesOtherPack(text)) return null;
  if (understand(text).meanings.includes('case')) return PART_OR_MULTIPLE.test(plainText(text)) ? null : 'cases';
  const rest = plainText(text).replace(SIZE, '');
  const { meanings, unknownWords } = understand(rest);
  const isOneUnit = meanings.includes('unit') && unknownWords === 0 && !/[02-9]|11/.test(rest);
  return isOneUnit || isOneSize(text) ? 'units' : null;
}

const wordsIn = (cells) => cells.filter((cell) => /\p{L}/u.test(cell) && !isBlank(cell) && !isOneSize(String(cell)));

export const namesUnitsOrCases = (cells) => wordsIn(cells).some((word) => measureOf(String(word)));

/** Whether a vaguely headed column says what its rows count, as "trays" does and "500 ml" does not. */
export const tellsMeasure = ({ heading, cells }) =>
  namesUnitsOrCases(cells) || (wordsIn(cells).length > 0 && JUST_UNIT.test(plainText(heading)));

/** Whether the figures under a heading can only be a count of goods. */
export function isCount(heading) {
  const { meanings } = understand(heading);
  const says = (...some) => some.some((meaning) => meanings.includes(meaning));
  return (
    says('qty', 'stock', 'counted') || OF_GOODS.test(heading) || (says('unit', 'case') && !MAY_BE_MONEY.test(heading))
  );
}
