import { LEVELS } from '../../../../domain/procurement';
import { formatNumber, NO_VALUE } from '../../../utils/format';
import { CountButton } from './CountButton';
import { LevelCell } from './LevelCell';
import { ProductLink } from './ProductLink';
import { StockBadge } from './StockBadge';

// The levels cannot be sorted by, or a row would jump away while it is typed in.
export function stockColumns(t, { sheet, wide }) {
  const column = (key, more) => ({ key, title: t(`procurement.stock.${key}`), ...more });
  const figure = (key, width, render) =>
    column(key, { width, numeric: true, sortBy: (product) => product[key], render });

  return [
    column('product', {
      flex: 3,
      sortBy: ({ name }) => name,
      render: (product) => <ProductLink dense product={product} />,
    }),
    wide &&
      column('supplier', {
        flex: 2,
        sortBy: ({ supplierName }) => supplierName,
        render: ({ supplierName }) => supplierName || NO_VALUE,
      }),
    column('status', { width: 100, render: (product) => <StockBadge product={product} /> }),
    figure('qty', 92, (product) => <CountButton product={product} onCount={sheet.onCount} />),
    figure('onOrder', wide ? 92 : 72, ({ onOrder }) => formatNumber(onOrder || null)),
    ...LEVELS.map((level) =>
      column(level, {
        width: wide ? 112 : 84,
        numeric: true,
        render: (product) => <LevelCell {...{ product, level, sheet }} />,
      }),
    ),
  ].filter(Boolean);
}
