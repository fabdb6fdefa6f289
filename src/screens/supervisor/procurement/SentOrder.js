import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { purchaseProgress } from '../../../../domain/procurement';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { lineColumns } from '../../../components/purchase/lineColumns';
import { PurchaseBadge } from '../../../components/purchase/PurchaseBadge';
import { PurchaseTotal } from '../../../components/purchase/PurchaseTotal';
import { Row } from '../../../components/Row';
import { Table } from '../../../components/Table';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { formatDay } from '../../../utils/format';
import { supplierNameOf } from './supplierName';

const PAGE_SIZE = 50;

/** An order that can no longer be edited. `sharing` holds the props of a button that shares its PDF. */
export function SentOrder({ order, sharing }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { currency, qty, receivedQty } = order;
  const columns = useMemo(() => lineColumns(t, { currency, narrow: isPhone }), [t, currency, isPhone]);
  const summary = order.number && t('supply.orders.summary', { day: formatDay(order.day), received: receivedQty, qty });

  return (
    <>
      {!order.linkId && purchaseProgress(order) === 'open' && (
        <Notice
          message={t('procurement.order.notLinked')}
          action={{ label: t('procurement.order.sharePdf'), ...sharing }}
        />
      )}
      <Card>
        <Column>
          <Row justify="space-between">
            <Text variant="section" heading={2}>
              {supplierNameOf(t, order)}
            </Text>
            <PurchaseBadge order={order} />
          </Row>
          <Text variant="small" color="secondary">
            {summary}
          </Text>
        </Column>
        {order.state === 'sent' && <ProgressBar value={receivedQty / qty} />}
        <Table
          label={t('supply.orders.lines')}
          columns={columns}
          rows={order.lines}
          keyOf={({ productId }) => productId}
          pageSize={PAGE_SIZE}
        />
        <Row gap="md" align="baseline" justify="flex-end">
          <Text color="secondary">{t('supply.orders.total')}</Text>
          <PurchaseTotal order={order} variant="section" />
        </Row>
      </Card>
    </>
  );
}
