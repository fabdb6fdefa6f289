import { useTranslation } from 'react-i18next';
import { linesToRepeat } from '../../../../domain/orderDraft';
import { useFeedback } from '../../../context/FeedbackContext';
import { useLayout } from '../../../hooks/useLayout';
import { useRecordMap } from '../../../hooks/useRecords';

/** A button's props that add what the draft lacks of the outlet's last order, or null where that is nothing. */
export function useRepeat(lastOrder, { lines, edit }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { isPhone } = useLayout();
  const { added, leftOut } = linesToRepeat(lastOrder?.lines ?? [], lines, useRecordMap('product'));

  function onPress() {
    edit.setLines(added);
    const said = [
      t('orders.builder.repeated', { count: added.length }),
      leftOut > 0 && t('orders.builder.leftOut', { count: leftOut }),
    ];
    const undo = () => edit.setLines(added.map((line) => ({ ...line, qty: 0 })));
    // At the foot of a wider window it would lie across the order's total.
    toast(said.filter(Boolean).join(' '), { action: { label: t('actions.undo'), onPress: undo }, atTop: !isPhone });
  }

  return added.length > 0 ? { label: t('orders.builder.repeat'), icon: 'repeat', onPress } : null;
}
