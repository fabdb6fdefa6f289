import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';

/** Enters many cells at once and takes steps back, saying each time what happened. */
export function useBulkEntry(editor) {
  const { t } = useTranslation();
  const { toast } = useFeedback();

  const undo = (step) => editor.canUndo() && toast(t('cells.undo.done', { count: editor.undo(step) }));

  function enter(entries, message) {
    const step = editor.enter(entries);
    toast(message, { action: step.length > 0 ? { label: t('actions.undo'), onPress: () => undo(step) } : undefined });
  }
  return { enter, undo };
}
