import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dayIn } from '../../../../domain/calendar';
import { hasBegun } from '../../../../domain/visits';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Grid';
import { OrderStateBadge } from '../../../components/OrderStateBadge';
import { VisitStatusBadge } from '../../../components/VisitStatusBadge';
import { useLayout } from '../../../hooks/useLayout';
import { useOrdersBy } from '../../../hooks/useOrders';
import { useFieldOrg, useOutletHistory } from '../../../hooks/useRecords';
import { formatDay, formatMoney, joinFacts } from '../../../utils/format';
import { visitTimes } from '../visit/visitTimes';
import { HistoryLine } from './HistoryLine';

const byWhom = (record) => !record.mine && record.agentName;

/** The outlet's last `limit` visits and orders, whoever made them. */
export function OutletHistory({ outletId, limit, exceptVisitId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const { currency, timeZone } = useFieldOrg();
  const history = useOutletHistory(outletId);
  const visits = history.visits
    .filter(({ id, status }) => status !== 'planned' && id !== exceptVisitId)
    .slice(0, limit);
  const orders = useOrdersBy('outletId', outletId).slice(0, limit);

  const openerOf = (visit) =>
    visit.mine && hasBegun(visit) && (() => navigation.push('Visit', { outletId, visitId: visit.id }));

  return (
    <Grid columns={isPhone ? 1 : 2}>
      <Card title={t('outlets.visits.title')} note={visits.length === 0 && t('outlets.visits.none')}>
        {visits.map((visit) => (
          <HistoryLine
            key={visit.id}
            title={formatDay(visit.date)}
            detail={joinFacts(hasBegun(visit) && visitTimes(t, visit), byWhom(visit))}
            words={visit.skipReason ?? visit.notes}
            badge={<VisitStatusBadge status={visit.status} />}
            onPress={openerOf(visit)}
          />
        ))}
      </Card>
      <Card title={t('outlets.orders.title')} note={orders.length === 0 && t('outlets.orders.none')}>
        {orders.map((order) => (
          <HistoryLine
            key={order.id}
            title={formatMoney(order.total, currency)}
            detail={joinFacts(
              formatDay(dayIn(timeZone, order.at)),
              t('orders.products', { count: order.lines.length }),
              byWhom(order),
            )}
            badge={<OrderStateBadge state={order.state} />}
            onPress={() => navigation.navigate('Order', { id: order.id })}
          />
        ))}
      </Card>
    </Grid>
  );
}
