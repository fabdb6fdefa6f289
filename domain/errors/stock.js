export const stockErrors = {
  mixed_suppliers: [400, 'A purchase order goes to one supplier. Put {{sku}} in an order of its own.'],
  purchase_locked: [409, 'This purchase order has been {{state}}, so it cannot be changed.'],
  purchase_not_open: [409, 'Goods can be received only while a purchase order is sent and still open.'],
  receipt_too_large: [409, 'Only {{outstanding}} of {{sku}} are still to come on this purchase order.'],
  receipt_differs: [409, 'Another delivery has just been recorded on this order. Check what is still to come.'],
  purchase_archived_product: [409, '{{sku}} is archived, so it cannot be ordered. Take it off the order.'],
  level_conflict: [409, 'Nothing was saved, because {{by}} has changed the levels of {{sku}} since you last saw them.'],

  row_unknown_product: [400, '{{heading}}: no product in use has "{{value}}". An admin adds products.'],
};
