import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { SearchCheckList } from '../../../components/SearchCheckList';

export function SkusStep({ form, choices: { products } }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'productIds' });
  const rows = useMemo(
    () => products.map(({ id, name, sku }) => ({ value: id, label: name, detail: sku })),
    [products],
  );

  if (rows.length === 0) {
    return <EmptyState icon="cube-outline" title={t('links.skus.emptyTitle')} message={t('links.skus.emptyMessage')} />;
  }
  return (
    <SearchCheckList
      label={t('links.skus.title')}
      searchLabel={t('links.skus.search')}
      rows={rows}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
