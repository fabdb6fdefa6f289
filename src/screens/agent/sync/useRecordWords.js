import { useTranslation } from 'react-i18next';
import { useFieldOrg, useRecordWrites } from '../../../hooks/useRecords';
import { formatMoney, formatTime, formatWeekday, joinFacts } from '../../../utils/format';

const ICONS = {
  outlet: 'storefront-outline',
  route: 'map-outline',
  visit: 'location-outline',
  order: 'receipt-outline',
  photo: 'camera-outline',
};

/** How a queued or lost record is named on a card, `{icon, title, detail}`, and the `screen` that shows it. */
export function useRecordWords({ kind, record, deleted }) {
  const { t } = useTranslation();
  const { currency } = useFieldOrg();
  const { get } = useRecordWrites();
  const visit = kind === 'visit' ? record : get('visit', record.visitId);
  const outlet = kind === 'outlet' ? record : get('outlet', record.outletId ?? visit?.outletId);

  const facts = {
    outlet: () => [record.address],
    route: () => [t('sync.stops', { count: record.outletIds.length })],
    visit: () => [t(`sync.statuses.${record.status}`)],
    order: () => [!deleted && t(`orders.states.${record.state}`), formatMoney(record.total, currency)],
    photo: () => [get('category', record.categoryId)?.name, formatTime(record.takenAt)],
  }[kind]();

  const screens = {
    outlet: ['Outlet', { id: record.id }],
    route: ['Today'],
    visit: ['Visit', { outletId: record.outletId, visitId: record.id }],
    order: ['Order', { id: record.id }],
    photo: visit && ['PhotoReport', { visitId: visit.id, categoryId: record.categoryId }],
  };

  return {
    icon: ICONS[kind],
    title: kind === 'route' ? formatWeekday(record.date) : (outlet?.name ?? t('sync.unknown')),
    detail: joinFacts(t(`sync.${deleted ? 'deletion' : 'kinds'}.${kind}`), ...facts),
    screen: get(kind, record.id) && screens[kind],
  };
}
