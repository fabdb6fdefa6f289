import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { OrderStateBadge } from '../../../components/OrderStateBadge';
import { SyncBadge } from '../../../components/SyncBadge';
import { useOrderActions, useOrdersBy } from '../../../hooks/useOrders';
import { useFieldOrg } from '../../../hooks/useRecords';
import { formatMoney } from '../../../utils/format';
import { SummaryRow } from './SummaryRow';

/** A visit's orders, and the way into the order builder. */
export const VisitOrders = memo(function VisitOrders({ visitId, open }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useFieldOrg();
  const { start, edit } = useOrderActions();
  const orders = useOrdersBy('visitId', visitId);
  const draft = orders.find((order) => order.state === 'draft');
  const next = draft ? 'continue' : orders.length > 0 ? 'another' : 'first';

  return (
    <Card title={t('orders.one')} note={next === 'first' && t('orders.visit.none')}>
      {orders.map((order) => (
        <SummaryRow
          key={order.id}
          wrap
          name={formatMoney(order.total, currency)}
          detail={t('orders.products', { count: order.lines.length })}
          onPress={() => navigation.navigate('Order', { id: order.id })}
        >
          <OrderStateBadge state={order.state} />
          <SyncBadge state={order.syncState} />
        </SummaryRow>
      ))}
      <Button
        variant={next === 'another' || !open ? 'secondary' : 'primary'}
        icon={draft ? 'create-outline' : 'cart-outline'}
        label={t(`orders.visit.${next}`)}
        onPress={() => (draft ? edit(draft) : start({ id: visitId }))}
      />
    </Card>
  );
});
