/** Degrees as typed, with either decimal mark, which here never means thousands. Null for no text, NaN for other text. */
export function readCoordinate(typed) {
  const text = typed.normalize('NFKC').trim().replace('−', '-').replace(',', '.').replace(/°$/, '');
  if (text === '') return null;
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : NaN;
}

/** A position as maps copy it, "52.2297, 21.0122", or null. */
export function readPosition(typed) {
  const [, lat, lng] = /^\s*\(?([-−]?\d+\.\d+)°?[,;\s]+([-−]?\d+\.\d+)°?\)?\s*$/.exec(typed) ?? [];
  return lat ? { lat: readCoordinate(lat), lng: readCoordinate(lng) } : null;
}
