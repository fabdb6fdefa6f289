import { createContext, use, useCallback, useMemo, useRef, useState } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Toast } from '../components/Toast';
import { ToastContext } from './ToastContext';

const FeedbackContext = createContext(null);

/**
 * - `toast(message, {tone, action: {label, onPress}})` says what just happened.
 * - `withdrawToast(message)` takes it away early, if it is still showing. With no message, it takes any toast.
 * - `raiseToasts(footer)` names the `{height, isTab}` that every toast stands above, or null.
 * - `await confirm({title, message, confirmLabel, icon, tone})` asks, and gives true or false.
 */
export const useFeedback = () => use(FeedbackContext);

export function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);
  const [footer, setFooter] = useState(null);
  const outlets = useRef([]);

  const addOutlet = useCallback((id) => {
    const others = (ids) => ids.filter((other) => other !== id);
    outlets.current = [...outlets.current, id];
    return () => {
      outlets.current = others(outlets.current);
      setToast((shown) => shown && { ...shown, outlets: others(shown.outlets) });
    };
  }, []);

  const feedback = useMemo(
    () => ({
      toast(message, options) {
        // Its time may run out after the next has been raised, and before that is drawn.
        const onDone = () => setToast((shown) => (shown?.onDone === onDone ? null : shown));
        setToast({ message, ...options, outlets: outlets.current, onDone });
      },
      withdrawToast: (message) => setToast((shown) => (!message || shown?.message === message ? null : shown)),
      raiseToasts: setFooter,
      confirm: (asked) =>
        new Promise((onAnswer) => setQuestion({ ...asked, onAnswer })).finally(() => setQuestion(null)),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={{ toast, addOutlet }}>
        {children}
        {question && <ConfirmDialog {...question} />}
      </ToastContext>
      {toast?.outlets.length === 0 && <Toast footer={footer} {...toast} />}
    </FeedbackContext>
  );
}
