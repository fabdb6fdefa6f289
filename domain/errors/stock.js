export const stockErrors = {
  mixed_suppliers: [400, 'A purchase order goes to one supplier. Put {{sku}} in an order of its own.'],
  purchase_locked: [409, 'This purchase order has been {{state}}, so it cannot be changed.'],
  purchase_not_open: [409, 'Goods can be received only while a purchase order is sent and still open.'],
  receipt_too_large: [409, 'Only {{outstanding}} of {{sku}} are still to come on this purchase order.'],
};
