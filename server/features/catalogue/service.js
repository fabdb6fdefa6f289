// What other features may use of the catalogue.
export { hiddenChainIds, listUncountedReports } from './nameQueries.js';
export { addUsualCategories, ensureNamed } from './names.js';
export { OUTLET_CLOSED, OUTLET_IN_SIGHT } from './outletQueries.js';
export { addOutlet, outletSearchKey, saveOutlet } from './outlets.js';
export { PRODUCT_WITHDRAWN } from './productQueries.js';
export { addProduct, findProductBySku, listProducts, storeProduct } from './products.js';
