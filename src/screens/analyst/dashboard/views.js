// Changes to the dashboard's filters. A filter that is left out stays as it is, and `undefined` clears it.

export const UNFILTERED = { distributorId: undefined, chainId: undefined, sku: undefined };
export const OPENING_VIEW = { ...UNFILTERED, from: undefined, to: undefined, measure: undefined };

/** `kind` is 'distributor' or 'chain'. */
export const placeView = (kind, id) => ({ [`${kind}Id`]: id });

/** The kinds of place that a view can still be narrowed by. A grid of one column would only repeat the totals. */
export const tellingGrids = ({ grids }) => Object.keys(grids).filter((kind) => grids[kind].columns.length > 1);
