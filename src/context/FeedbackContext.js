import { createContext, use, useMemo, useState } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Toast } from '../components/Toast';

const FeedbackContext = createContext(null);

/**
 * - `toast(message, {tone, action: {label, onPress}})` says what just happened.
 * - `await confirm({title, message, confirmLabel, icon, tone})` asks, and gives true or false.
 */
export const useFeedback = () => use(FeedbackContext);

export function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);

  const feedback = useMemo(
    () => ({
      toast: (message, options) => setToast({ message, ...options, onDone: () => setToast(null) }),
      confirm: (asked) =>
        new Promise((onAnswer) => setQuestion({ ...asked, onAnswer })).finally(() => setQuestion(null)),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {question && <ConfirmDialog {...question} />}
      {toast && <Toast {...toast} />}
    </FeedbackContext>
  );
}
