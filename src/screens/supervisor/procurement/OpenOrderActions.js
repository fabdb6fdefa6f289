import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { outstandingQty } from '../../../../domain/procurement';
import { Button } from '../../../components/Button';
import { purchaseName } from '../../../components/purchase/purchaseName';
import { Row } from '../../../components/Row';
import { useFeedback } from '../../../context/FeedbackContext';
import { useLayout } from '../../../hooks/useLayout';
import { useCancelPurchase } from '../../../hooks/useProcurement';
import { ReceiveSheet } from './ReceiveSheet';

export function OpenOrderActions({ order, onStale }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { isPhone } = useLayout();
  const cancellation = useCancelPurchase(order.id);
  // The order as it stood when the sheet opened: a refresh must not turn a second try into a second delivery.
  const [receiving, setReceiving] = useState(null);
  const cancelKey = order.receivedQty > 0 ? 'procurement.order.cancelRest' : 'procurement.order.cancel';
  const cancelLabel = t(cancelKey);

  async function cancel() {
    const confirmed = await confirm({
      title: t(`${cancelKey}Title`, { name: purchaseName(t, order) }),
      message: t('procurement.order.cancelMessage', { count: outstandingQty(order) }),
      confirmLabel: cancelLabel,
      cancelLabel: t('procurement.order.keep'),
      tone: 'danger',
    });
    if (confirmed) cancellation.mutate();
  }

  function closeSheet() {
    setReceiving(null);
    onStale();
  }

  return (
    <Row gap="md" justify="flex-end">
      <Button variant="dangerQuiet" label={cancelLabel} busy={cancellation.isPending} onPress={cancel} />
      <Button
        label={t('procurement.order.receive')}
        onPress={() => setReceiving(order)}
        style={isPhone && styles.grow}
      />
      {receiving && <ReceiveSheet order={receiving} onClose={closeSheet} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
