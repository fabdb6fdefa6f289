import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { documentPath } from '../../../../domain/approvals';
import { canDeleteOrder, canMoveOrder } from '../../../../domain/orders';
import { Button } from '../../../components/Button';
import { DownloadButton } from '../../../components/DownloadButton';
import { useOrderActions } from '../../../hooks/useOrders';

const canEdit = (order) => canMoveOrder('agent', order.state, 'draft');

export const hasActions = (order) => order.mine && (canEdit(order) || Boolean(order.documentUrl));

/** The buttons that an order's state allows, for a Row: `small` on a card, or filling a screen's footer. */
export function OrderActions({ order, small = false, onDeleted }) {
  const { t } = useTranslation();
  const { edit, discard } = useOrderActions();
  const look = { small, variant: small ? 'secondary' : 'primary', style: !small && styles.filling };

  return (
    <>
      {canDeleteOrder(order) && (
        <Button
          {...look}
          variant="dangerQuiet"
          label={t('orders.delete')}
          onPress={async () => (await discard(order)) && onDeleted?.()}
        />
      )}
      {canEdit(order) && (
        <Button {...look} icon="create-outline" label={t(`orders.edit.${order.state}`)} onPress={() => edit(order)} />
      )}
      {Boolean(order.documentUrl) && (
        <DownloadButton
          {...look}
          icon="document-text-outline"
          label={t(small ? 'orders.pdf' : 'orders.openPdf')}
          path={documentPath(order.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
});
