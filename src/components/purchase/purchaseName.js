/** "PO-12". An order gets its number when it is sent. */
export const purchaseName = (t, { number }) =>
  number ? t('supply.orders.number', { number }) : t('supply.orders.unsent');
