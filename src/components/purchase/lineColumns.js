import { lineAmount } from '../../../domain/procurement';
import { formatMoney, formatNumber } from '../../utils/format';
import { Figure } from '../Figure';
import { NameWithDetail } from '../NameWithDetail';
import { Units } from '../Units';

/** The columns of a purchase order's lines. Where it is `narrow`, the same figures fold into two. */
export function lineColumns(t, { currency, narrow }) {
  const figure = (key, render) => ({ key, title: t(`supply.orders.${key}`), numeric: true, render });
  const money = (minor) => formatMoney(minor, currency);
  const product = (flex, detailOf) => ({
    key: 'name',
    title: t('supply.product'),
    flex,
    render: (line) => <NameWithDetail name={line.name} detail={detailOf(line)} lines={4} />,
  });

  if (narrow) {
    const cost = (line) =>
      line.price !== null && t('supply.orders.cost', { amount: money(lineAmount(line)), price: money(line.price) });
    return [
      product(1.5, ({ sku, receivedQty: count }) => (count > 0 ? t('supply.orders.skuReceived', { sku, count }) : sku)),
      figure('ordered', (line) => <Figure variant="label" value={formatNumber(line.qty)} note={cost(line)} />),
    ];
  }
  return [
    product(2.2, (line) => line.sku),
    figure('ordered', (line) => <Units qty={line.qty} unitsPerCase={line.unitsPerCase} />),
    figure('received', (line) => formatNumber(line.receivedQty)),
    figure('price', (line) => money(line.price)),
    { ...figure('amount', (line) => money(lineAmount(line))), flex: 1.3 },
  ];
}
