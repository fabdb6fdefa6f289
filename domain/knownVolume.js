/** One of a dashboard's volumes. Where its measure leaves out all that was sold, zero means unknown, and is null. */
export function knownVolume({ headline, leftOut }, volume) {
  return volume === 0 && headline.sellIn.volume === 0 && leftOut.length > 0 ? null : volume;
}
