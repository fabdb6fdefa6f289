import { distanceM, isPlaced } from './geo.js';
import { looseKey } from './names.js';
import { OFFSITE_LIMIT_M } from './visits.js';

const SAME_DOOR_M = 20;
const ALIKE = 0.7;
const SHORTEST_PART = 4;
const MOST_SHOWN = 3;
// More than the off-site limit anywhere on Earth, so most outlets are ruled out without a geodesic.
const FAR_DEGREES = 0.01;

// "St. Anne's Café" and "st annes cafe" are one shop, typed by two people.
const lettersOf = (text) => looseKey(text).replace(/\p{P}/gu, '');

const letterPairs = (key) => new Set(Array.from({ length: key.length - 1 }, (_, at) => key.slice(at, at + 2)));

function namesAlike(a, b) {
  if (Math.min(a.length, b.length) < SHORTEST_PART) return false;
  if (a.includes(b) || b.includes(a)) return true;
  const [ours, theirs] = [letterPairs(a), letterPairs(b)];
  return (2 * [...ours].filter((pair) => theirs.has(pair)).length) / (ours.size + theirs.size) >= ALIKE;
}

// Branches share names and towns share streets, so outlets that are known to stand apart never count.
function resembling(candidate, outlets) {
  const [name, address] = [candidate.name, candidate.address].map(lettersOf);

  return outlets.flatMap((outlet) => {
    const bothPlaced = isPlaced(candidate) && isPlaced(outlet);
    if (bothPlaced && Math.abs(candidate.lat - outlet.lat) > FAR_DEGREES) return [];
    const metres = bothPlaced ? distanceM(candidate, outlet) : null;
    if (metres > OFFSITE_LIMIT_M) return [];

    const [otherName, otherAddress] = [outlet.name, outlet.address].map(lettersOf);
    const bothAddressed = address !== '' && otherAddress !== '';
    const sameAddress = bothAddressed && address === otherAddress;
    const mayBeThere = bothPlaced || sameAddress || !bothAddressed;
    const signs = [
      name === otherName,
      mayBeThere && namesAlike(name, otherName),
      sameAddress,
      bothPlaced && metres <= SAME_DOOR_M,
    ].filter(Boolean).length;
    return signs > 0 ? [{ outlet, metres, signs }] : [];
  });
}

/**
 * The few `outlets` that `details` may be a second entry of, likeliest first, as `{outlet, metres}`. For an edit of
 * the outlet `before`, only those that it did not resemble already.
 */
export function likelyDuplicates(details, outlets, before) {
  const isNews = ({ outlet }) => !before || resembling(before, [outlet]).length === 0;
  return resembling(details, outlets)
    .filter(isNews)
    .sort((a, b) => b.signs - a.signs)
    .slice(0, MOST_SHOWN)
    .map(({ outlet, metres }) => ({ outlet, metres }));
}
