import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { orderNumber } from '../../../../domain/approvals';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Notice } from '../../../components/Notice';
import { OrderLines } from '../../../components/OrderLines';
import { OrderStateBadge } from '../../../components/OrderStateBadge';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { formatMetres, formatMoney, joinFacts } from '../../../utils/format';
import { DocumentButton } from './DocumentButton';
import { OrderFacts } from './OrderFacts';
import { WarningBadges } from './WarningBadges';
import { lineNote } from './wording';

export function OrderDetails({ order }) {
  const { t } = useTranslation();
  const { state, warnings, currency, offsiteReason: reason } = order;
  const checkIn = warnings.find((kind) => kind === 'offsite' || kind === 'noGps');
  const noted = order.lines.map((line) => ({ ...line, note: state === 'submitted' && lineNote(t, line, currency) }));
  // Lines with a warning come first, so that none hides at the foot of a long order.
  const lines = [...noted.filter((line) => line.note), ...noted.filter((line) => !line.note)];

  return (
    <Column gap="md">
      <Card>
        <Row wrap align="flex-start" justify="flex-end" gap="md">
          <Column gap="xs" style={styles.names}>
            <Text variant="section" heading={2}>
              {order.outlet}
            </Text>
            <Text variant="small" color="secondary">
              {joinFacts(order.chain, order.address)}
            </Text>
          </Column>
          <Column align="flex-end" gap="xs">
            <Text variant="section">{formatMoney(order.total, currency)}</Text>
            <OrderStateBadge state={state} />
          </Column>
        </Row>
        <OrderFacts order={order} />
        <WarningBadges warnings={warnings} />
      </Card>
      {checkIn && (
        <Notice
          tone="warning"
          title={t(`approvals.notices.${checkIn}`, { distance: formatMetres(order.distanceM) })}
          message={reason && t('approvals.notices.reason', { reason })}
        />
      )}
      {state === 'rejected' && (
        <Notice tone="danger" title={t('approvals.notices.rejected')} message={order.rejectReason} />
      )}
      {Boolean(order.number) && (
        <RowCard
          icon="document-text-outline"
          title={orderNumber(order.number)}
          detail={t('approvals.document')}
          action={<DocumentButton order={order} />}
        />
      )}
      <Card>
        <OrderLines lines={lines} currency={currency} />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  names: { flexBasis: 190, flexGrow: 1 },
});
