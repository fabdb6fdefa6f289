import { buyingPrice, outletPrice } from '../../../../domain/products';
import { Badge } from '../../../components/Badge';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { formatMoney, formatNumber, NO_VALUE } from '../../../utils/format';

const column = (t, key, layout, valueOf = (row) => row[key], format = (text) => text ?? NO_VALUE) => ({
  key,
  title: t(`catalogue.fields.${key}`),
  sortBy: valueOf,
  render: (row) => format(valueOf(row)),
  ...layout,
});

const text = (t, key, layout) => column(t, key, layout, (row) => row[key] || null);

export function productColumns(t, { kind, currency, isDesktop }) {
  const money = (key, valueOf) =>
    column(t, key, { width: 116, numeric: true }, valueOf, (minor) => formatMoney(minor, currency));
  const showSupplier = ({ linked, supplierName }) =>
    linked ? <Badge tone="info" icon="link-outline" label={supplierName} /> : supplierName || NO_VALUE;
  const buys = kind === 'distributor';
  // A tablet has room for barcode and pack or for supplier and cost, not for both.
  const showsPack = isDesktop || !buys;

  return [
    text(t, 'name', { flex: 3, render: (row) => <NameWithDetail name={row.name} detail={row.sku} /> }),
    buys && text(t, 'supplierName', { flex: 2.4, render: showSupplier }),
    showsPack && text(t, 'barcode', { width: 116 }),
    showsPack && column(t, 'unitsPerCase', { width: 100, numeric: true }, undefined, formatNumber),
    buys && money('cost', buyingPrice),
    money(buys ? 'sellingPrice' : 'price', outletPrice),
  ].filter(Boolean);
}

export function outletColumns(t, { kind }) {
  const showPosition = ({ lat, lng }) => (lat === null ? NO_VALUE : `${lat.toFixed(4)}, ${lng.toFixed(4)}`);
  return [
    text(t, 'name', { flex: 3, render: (row) => <NameWithDetail name={row.name} detail={row.address} /> }),
    text(t, 'code', { flex: 1 }),
    text(t, 'chain', { flex: 1.5 }),
    kind === 'supplier'
      ? text(t, 'distributor', { flex: 1.5 })
      : column(t, 'position', { width: 150, numeric: true, render: showPosition }, (row) => row.lat),
  ];
}

export const nameColumns = (t, list, renderActions) =>
  [
    text(t, 'name', { render: (row) => <NameWithDetail name={row.name} /> }),
    list === 'chains' && column(t, 'outlets', { width: 140, numeric: true }, undefined, formatNumber),
    { key: 'actions', width: 140, numeric: true, render: renderActions },
  ].filter(Boolean);
