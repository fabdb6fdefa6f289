import { useTranslation } from 'react-i18next';
import { supplierKey } from '../../../../domain/procurement';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { SearchSheet } from '../../../components/SearchSheet';
import { Sheet } from '../../../components/Sheet';
import { useStock } from '../../../hooks/useProcurement';

/** A choice among the supplier's products that are not among the order's `entries`. */
export function AddProductSheet({ supplier, entries, onAdd, onClose }) {
  const { t } = useTranslation();
  const query = useStock();
  const title = t('procurement.editor.add');
  const key = supplierKey(supplier);
  const taken = new Set(entries.map(({ productId }) => productId));
  const offered = query.data?.products.filter(
    (product) => !taken.has(product.productId) && supplierKey(product) === key,
  );

  if (!offered?.length) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Loaded query={query}>{() => <Notice message={t('procurement.editor.allAdded')} />}</Loaded>
      </Sheet>
    );
  }
  return (
    <SearchSheet
      title={title}
      options={offered.map(({ productId, name, sku }) => ({ value: productId, label: name, detail: sku }))}
      onChange={(chosen) => onAdd(offered.find(({ productId }) => productId === chosen))}
      onClose={onClose}
    />
  );
}
