import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { outletPrice } from '../../../../domain/products';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useLayout } from '../../../hooks/useLayout';
import { CatalogueTab } from './CatalogueTab';
import { productColumns } from './columns';
import { ProductCard } from './ProductCard';

const GAPS = { withoutPrice: (product) => outletPrice(product) === null };

// A barcode is found with as many leading zeros as a scanner may give it.
const textOf = ({ name, sku, barcode, supplierName }) =>
  `${name}|${sku}|${barcode && barcode.padStart(14, '0')}|${supplierName}`;

export function ProductsTab({ org: { kind, currency }, list, onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDesktop } = useLayout();
  const columns = useMemo(() => productColumns(t, { kind, currency, isDesktop }), [t, kind, currency, isDesktop]);
  const open = useCallback(({ id }) => navigation.navigate('Product', { id }), [navigation]);

  const renderCard = (product) => <ProductCard product={product} currency={currency} onPress={open} />;

  return (
    <CatalogueTab
      {...{ list, onAdd, columns, renderCard, textOf }}
      hasFiles
      query={useCatalogue('products')}
      gaps={GAPS}
      onPressRow={open}
    />
  );
}
