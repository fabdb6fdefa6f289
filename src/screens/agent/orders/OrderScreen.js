import { useTranslation } from 'react-i18next';
import { productOf } from '../../../../domain/orderDraft';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FooterButtons } from '../../../components/FooterButtons';
import { Notice } from '../../../components/Notice';
import { OrderLines } from '../../../components/OrderLines';
import { OrderStateBadge } from '../../../components/OrderStateBadge';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SyncBadge } from '../../../components/SyncBadge';
import { Text } from '../../../components/Text';
import { useOrdersBy } from '../../../hooks/useOrders';
import { useFieldOrg, useRecordMap } from '../../../hooks/useRecords';
import { errorText } from '../../../utils/errorText';
import { formatInstant, formatMoney } from '../../../utils/format';
import { OutletButton } from '../outlets/OutletButton';
import { hasActions, OrderActions } from './OrderActions';
import { RejectionNotice } from './RejectionNotice';
import { lineWarning, standingText } from './wording';

export function OrderScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { currency } = useFieldOrg();
  const products = useRecordMap('product');
  const [order] = useOrdersBy('id', route.params.id);
  const openTab = (screen) => ({
    label: t(`orders.open${screen}`),
    onPress: () => navigation.popTo('Tabs', { screen }),
  });

  if (!order) {
    return (
      <Screen back title={t('orders.one')}>
        <EmptyState icon="receipt-outline" action={openTab('Orders')} {...t('orders.gone', { returnObjects: true })} />
      </Screen>
    );
  }

  const withNote = (line) => ({ ...line, note: lineWarning(t, productOf(products, line.productId), line.qty) });
  const footer = hasActions(order) && (
    <FooterButtons>
      <OrderActions order={order} onDeleted={navigation.goBack} />
    </FooterButtons>
  );

  return (
    <Screen
      back
      width="reading"
      title={order.number ? t('orders.numbered', { number: order.number }) : t('orders.one')}
      subtitle={formatInstant(order.at)}
      actions={<OutletButton id={order.outletId} />}
      footer={footer}
    >
      {order.syncState === 'error' && (
        <Notice
          tone="danger"
          title={t('orders.refused')}
          message={errorText(t, order.syncError)}
          action={openTab('Sync')}
        />
      )}
      <Card title={order.outletName} note={order.address}>
        <Row wrap justify="space-between">
          <Row>
            <OrderStateBadge state={order.state} />
            {order.mine && <SyncBadge state={order.syncState} />}
          </Row>
          <Text variant="section">{formatMoney(order.total, currency)}</Text>
        </Row>
        <RejectionNotice reason={order.rejectReason} />
        <Text variant="small" color="secondary">
          {standingText(t, order)}
        </Text>
      </Card>
      <Card title={t('orders.products', { count: order.lines.length })}>
        <OrderLines lines={order.state === 'draft' ? order.lines.map(withNote) : order.lines} currency={currency} />
      </Card>
    </Screen>
  );
}
