export const catalogueErrors = {
  sku_taken: [409, 'Another product already has the SKU {{sku}}.'],
  sku_archived: [409, 'An archived product has the SKU {{sku}}. Restore that one, or choose another SKU.'],
  name_taken: [409, '{{name}} is in the list already.'],
  name_archived: [409, '{{name}} is archived. Restore it, or choose another name.'],
  product_linked: [409, '{{supplierName}} keeps this product up to date. You can set only its selling price.'],
  product_not_linked: [409, 'This product is no longer linked to a supplier. Open it again to set its price.'],
  outlet_code_taken: [409, '{{name}} already has the code {{code}}.'],
  outlet_reported: [409, 'Its distributor’s reports name this outlet, so it cannot move to another distributor.'],

  row_contradicts: [400, 'Row {{row}} is about the same record, and says otherwise.'],
  row_without_name: [400, '{{heading}}: "{{value}}" is a new product, and so needs a name.'],
  row_of_several_products: [400, '{{heading}}: several products have "{{value}}". Give the supplier or the name.'],
  row_unknown_distributor: [400, '{{heading}}: "{{value}}" is not a file distributor. Add it in the Portal first.'],
  row_half_position: [400, '{{heading}}: {{value}} is half a position. Give both latitude and longitude, or neither.'],
  cell_negative: [400, '{{heading}}: {{value}} is below zero.'],
};
