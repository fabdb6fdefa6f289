export const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** An id that the device chooses, so that sending the same thing again changes nothing. */
export const randomId = (randomBytes) => toHex(randomBytes(16));
