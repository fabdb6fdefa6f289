const SPACES_AND_APOSTROPHES = /[\s'’٬]+/g;
// Groups of three, or of two before the last as in India, all parted by the same mark.
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([., ])(\d{3}\2)*\d{3}|[1-9]\d?([., ])(\d{2}\4)+\d{3})$/;
const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Gives a reader of numbers as people of a region type and paste them: "1,250", "1 250", "1.250,5", "12,5".
 * It answers `{value}` (null for no text) or `{problem}`, a code of the input problems.
 */
export function numberReader(locale) {
  const { format } = new Intl.NumberFormat(locale);
  const digits = Array.from({ length: 10 }, (_, digit) => format(digit));
  const decimalMark = format(0.5).includes(',') ? ',' : '.';
  const plain = (character) => (digits.includes(character) ? digits.indexOf(character) : character);

  return (typed) => {
    const text = [...typed.normalize('NFKC').trim()].map(plain).join('');
    if (text === '') return { value: null };
    const sign = /^[-−]/.test(text) ? -1 : 1;
    const figure = text
      .replace(/^[-−+]/, '')
      .replace('٫', '.')
      .replace(SPACES_AND_APOSTROPHES, ' ');

    // A spreadsheet often has another region than the device, and a wrong guess here is a thousand times off.
    const thousands = COULD_BE_THOUSANDS.test(figure);
    if (thousands && figure.includes(decimalMark)) return { problem: 'unclear_number' };

    const isWhole = WHOLE_PART.test(figure);
    const [, whole, mark, fraction] = isWhole ? [figure, figure, null, ''] : (/^(.*)([.,])(\d*)$/.exec(figure) ?? []);
    const readable = isWhole || (mark && WHOLE_PART.test(whole) && !whole.includes(mark));
    if (!readable || !/\d/.test(figure)) return { problem: 'number' };
    return { value: sign * Number(`${whole.replace(/\D/g, '')}.${fraction}`) || 0 };
  };
}

export const readTypedNumber = numberReader();
