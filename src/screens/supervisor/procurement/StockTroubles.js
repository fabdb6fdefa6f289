import { useTranslation } from 'react-i18next';
import { TroubleBar } from '../../../components/cells/TroubleBar';
import { useStock } from '../../../hooks/useProcurement';
import { formatNumber, joinFacts } from '../../../utils/format';

export function StockTroubles({ troubles, editor }) {
  const { t } = useTranslation();
  const products = useStock().data?.products;

  function describe({ row, column }) {
    const { sku, name } = products?.find(({ productId }) => productId === row) ?? {};
    return { place: joinFacts(t(`procurement.stock.${column}`), sku, name), amount: formatNumber };
  }
  return <TroubleBar troubles={troubles} describe={describe} editor={editor} />;
}
