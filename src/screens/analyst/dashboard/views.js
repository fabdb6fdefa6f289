// Changes to the dashboard's filters. A filter that is left out stays as it is, and `undefined` clears it.

export const UNFILTERED = { distributorId: undefined, chainId: undefined, sku: undefined };
export const OPENING_VIEW = { ...UNFILTERED, from: undefined, to: undefined, measure: undefined };

/** `kind` is 'distributor' or 'chain'. */
export const placeView = (kind, id) => ({ [`${kind}Id`]: id });
