import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/Loaded';
import { SearchSheet } from '../../../components/SearchSheet';
import { Sheet } from '../../../components/Sheet';
import { useProducts } from '../../../hooks/useProducts';

/** Finds the product that a distributor's `code` stands for. With `ignorable`, null says that it stands for none. */
export function ProductSheet({ code, ignorable, value, onChange, onClose }) {
  const { t } = useTranslation();
  const query = useProducts();
  const title = t('portal.codes.which', { code });
  const options = useMemo(() => {
    const products = query.data?.products.map(({ id, sku, name }) => ({ value: id, label: name, detail: sku }));
    const none = { value: null, label: t('portal.codes.ignored'), detail: t('portal.codes.ignoredDetail') };
    return products && ignorable ? [none, ...products] : products;
  }, [query.data, ignorable, t]);

  const choose = (id) => onChange(query.data.products.find((product) => product.id === id) ?? null);

  if (options) return <SearchSheet {...{ title, options, value, onClose }} onChange={choose} />;
  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      <Loaded query={query}>{() => null}</Loaded>
    </Sheet>
  );
}
