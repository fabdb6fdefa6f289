export const catalogueErrors = {
  sku_taken: [409, 'Another product already has the SKU {{sku}}.'],
};
