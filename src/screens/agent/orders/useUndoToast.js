import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../context/FeedbackContext';
import { useLayout } from '../../../hooks/useLayout';

/** Gives the function that says what was just done to the draft, and offers to undo it. */
export function useUndoToast() {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { isPhone } = useLayout();
  // At the foot of a wider window it would lie across the order's total.
  return (message, onPress) => toast(message, { action: { label: t('actions.undo'), onPress }, atTop: !isPhone });
}
