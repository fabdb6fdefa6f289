import { indexBy } from '../../../../domain/lists';
import { lostFields } from '../../../../domain/sync';
import { formatMoney, NO_VALUE } from '../../../utils/format';

function compareLists(yours, kept, labelOf) {
  const [mine, theirs] = [yours, kept].map((items) => indexBy(items, ({ id }) => id));
  return [...new Set([...mine.keys(), ...theirs.keys()])]
    .map((id) => ({
      key: id,
      ...labelOf(id),
      yours: mine.get(id)?.text ?? NO_VALUE,
      kept: theirs.get(id)?.text ?? NO_VALUE,
    }))
    .filter((row) => row.yours !== row.kept);
}

/** What an edit that lost would have changed, as rows of `{key, name, detail, yours, kept}`. */
export function differences({ kind, record, kept, deleted }, { t, get, currency }) {
  if (deleted || !kept) return [];
  const nameOf = (ofKind, id) => get(ofKind, id)?.name ?? t('sync.unknown');

  const lines = (order) =>
    order.lines.map(({ productId: id, qty, price }) => ({
      id,
      text: t('orders.timesPrice', { qty, price: formatMoney(price, currency) }),
    }));
  const stops = (route) =>
    route.outletIds.map((id, index) => ({ id, text: t('sync.loss.stop', { number: index + 1 }) }));

  function textOf(field, value) {
    if (value === null || value === '') return NO_VALUE;
    if (field === 'chainId') return nameOf('chain', value);
    if (field === 'status') return t(`sync.statuses.${value}`);
    return field === 'state' ? t(`orders.states.${value}`) : String(value);
  }

  return lostFields(kind, record, kept).flatMap((field) => {
    if (field === 'outletIds')
      return compareLists(stops(record), stops(kept), (id) => ({ name: nameOf('outlet', id) }));
    if (field === 'lines') {
      const labelOf = (id) => ({ name: nameOf('product', id), detail: get('product', id)?.sku });
      return compareLists(lines(record), lines(kept), labelOf);
    }
    const name = t(`sync.loss.fields.${field}`);
    return { key: field, name, yours: textOf(field, record[field]), kept: textOf(field, kept[field]) };
  });
}
