import { useTranslation } from 'react-i18next';
import { linesToRepeat } from '../../../../domain/orderDraft';
import { useRecordMap } from '../../../hooks/useRecords';
import { useUndoToast } from './useUndoToast';

/** A button's props that add what the draft lacks of the outlet's last order, or null where that is nothing. */
export function useRepeat(lastOrder, { lines, edit }) {
  const { t } = useTranslation();
  const offerUndo = useUndoToast();
  const { added, leftOut } = linesToRepeat(lastOrder?.lines ?? [], lines, useRecordMap('product'));

  function onPress() {
    edit.setLines(added);
    const said = [
      t('orders.builder.repeated', { count: added.length }),
      leftOut > 0 && t('orders.builder.leftOut', { count: leftOut }),
    ];
    offerUndo(said.filter(Boolean).join(' '), () => edit.setLines(added.map((line) => ({ ...line, qty: 0 }))));
  }

  return added.length > 0 ? { label: t('orders.builder.repeat'), icon: 'repeat', onPress } : null;
}
