/** A private product need not name its supplier. */
export const supplierNameOf = (t, { supplierName }) => supplierName || t('procurement.noSupplier');
