import { lineAmount } from '../../../../domain/procurement';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { formatMoney, formatNumber } from '../../../utils/format';
import { Figure } from './Figure';
import { Units } from './Units';

/** The columns of a purchase order's lines. Where it is `narrow`, figures stand in pairs, one over the other. */
export function lineColumns(t, { currency, narrow }) {
  const figure = (key, render) => ({ key, title: t(`supply.orders.${key}`), numeric: true, render });
  const money = (minor) => formatMoney(minor, currency);
  const product = {
    key: 'name',
    title: t('supply.product'),
    flex: narrow ? 1.6 : 2.4,
    render: (line) => <NameWithDetail name={line.name} detail={line.sku} />,
  };

  if (narrow) {
    const received = ({ receivedQty: count }) => count > 0 && t('supply.orders.receivedUnits', { count });
    const each = ({ price }) => price !== null && t('supply.orders.each', { price: money(price) });
    return [
      product,
      figure('ordered', (line) => <Figure value={formatNumber(line.qty)} note={received(line)} />),
      figure('amount', (line) => <Figure value={money(lineAmount(line))} note={each(line)} />),
    ];
  }
  return [
    product,
    figure('ordered', (line) => <Units qty={line.qty} unitsPerCase={line.unitsPerCase} />),
    figure('received', (line) => formatNumber(line.receivedQty)),
    figure('price', (line) => money(line.price)),
    figure('amount', (line) => money(lineAmount(line))),
  ];
}
