export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'];
export const DECIMAL_MARKS = ['.', ','];
export const UNITS = ['units', 'cases'];
export const MEASURES = [...UNITS, 'neither'];

export const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'utf-16le',
  'utf-16be',
  'macintosh',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
];
