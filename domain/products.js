/** What outlets pay for a product: the distributor's own selling price, or else the list price. */
export const outletPrice = ({ sellingPrice, price }) => sellingPrice ?? price;

/** What the distributor pays for it. */
export const buyingPrice = ({ linked, price, cost }) => (linked ? price : cost);

export const skuSearchText = ({ name, sku }) => `${name} ${sku}`;
