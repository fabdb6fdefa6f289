import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/RowCard';
import { ListedSkusSheet } from './ListedSkusSheet';

/** The row for a link's SKUs. It shows them, unless there is an `onChange` that leads to changing them. */
export function ListedSkus({ products, onChange }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const show = products.length > 0 ? () => setOpen(true) : undefined;

  return (
    <>
      <RowCard
        icon="cube-outline"
        title={t('links.skus.title')}
        detail={t('links.skuCount', { count: products.length })}
        onPress={onChange ?? show}
      />
      {open && <ListedSkusSheet products={products} onClose={() => setOpen(false)} />}
    </>
  );
}
