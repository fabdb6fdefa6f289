import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { SearchChoices } from '../../../components/SearchChoices';
import { Sheet } from '../../../components/Sheet';
import { useProductsOf } from '../../../hooks/useProcurement';

/** A choice among the supplier's products that are not among the order's `entries`. */
export function AddProductSheet({ supplier, entries, onAdd, onClose }) {
  const { t } = useTranslation();
  const { query, products } = useProductsOf(supplier);
  const title = t('procurement.editor.add');
  const taken = new Set(entries.map(({ productId }) => productId));
  const offered = products?.filter(({ productId }) => !taken.has(productId));

  function add(chosen) {
    onClose();
    onAdd(offered.find(({ productId }) => productId === chosen));
  }

  function renderChoices() {
    if (offered.length === 0) {
      return (
        <EmptyState icon="checkmark-done-outline" {...t('procurement.editor.allAdded', { returnObjects: true })} />
      );
    }
    const options = offered.map(({ productId, name, sku }) => ({ value: productId, label: name, detail: sku }));
    return <SearchChoices label={title} options={options} onChange={add} />;
  }

  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      <Loaded query={query}>{renderChoices}</Loaded>
    </Sheet>
  );
}
