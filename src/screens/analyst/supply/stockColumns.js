import { NameWithDetail } from '../../../components/NameWithDetail';
import { Units } from '../../../components/Units';
import { formatNumber } from '../../../utils/format';
import { CoverBadge } from './CoverBadge';
import { StockDate } from './StockDate';

export const formatRate = (rate) => formatNumber(rate, rate < 1 ? 2 : rate < 100 ? 1 : 0);

export function stockColumns(t, today) {
  const figure = (key, title, width, render) => ({ key, title: t(title), width, render, numeric: true });
  return [
    {
      key: 'name',
      title: t('supply.product'),
      flex: 3,
      render: (row) => <NameWithDetail name={row.name} detail={row.sku} />,
    },
    { key: 'distributor', title: t('supply.distributor'), flex: 2 },
    figure('day', 'supply.stock.date', '13%', (row) => <StockDate day={row.day} today={today} />),
    figure('qty', 'supply.stock.inStock', '11%', (row) => <Units qty={row.qty} unitsPerCase={row.unitsPerCase} />),
    figure('dailyRate', 'supply.stock.rate', '10%', (row) => formatRate(row.dailyRate)),
    figure('onOrder', 'supply.stock.onOrder', '10%', (row) => formatNumber(row.onOrder)),
    figure('daysOfCover', 'supply.stock.cover', 112, (row) => <CoverBadge row={row} />),
  ].map((column) => ({ ...column, sortBy: (row) => row[column.key] }));
}
