import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/Loaded';
import { SearchChoices } from '../../../components/SearchChoices';
import { Sheet } from '../../../components/Sheet';
import { useProducts } from '../../../hooks/useProducts';

/** Finds the product that a distributor calls `theirName`. With `ignorable`, null says that it is none of ours. */
export function ProductSheet({ theirName, ignorable, value, onChange, onClose }) {
  const { t } = useTranslation();
  const query = useProducts();
  const title = t('portal.codes.which', { name: theirName });
  const options = useMemo(() => {
    const products = query.data?.products.map(({ id, sku, name }) => ({ value: id, label: name, detail: sku })) ?? [];
    const none = { value: null, label: t('portal.codes.ignored'), detail: t('portal.codes.ignoredDetail') };
    return ignorable ? [none, ...products] : products;
  }, [query.data, ignorable, t]);

  function choose(id) {
    onClose();
    onChange(query.data.products.find((product) => product.id === id) ?? null);
  }

  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      <Loaded query={query}>
        {() => <SearchChoices label={title} options={options} value={value} onChange={choose} />}
      </Loaded>
    </Sheet>
  );
}
