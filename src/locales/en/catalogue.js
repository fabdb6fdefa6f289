export const catalogue = {
  outletFields: {
    name: 'Name',
    chain: 'Chain',
    noChain: 'No chain',
    address: 'Address',
    lat: 'Latitude',
    lng: 'Longitude',
    positionHint: 'Optional. Type them in degrees, or paste both from a map.',
    locate: 'Use my position',
  },
};
