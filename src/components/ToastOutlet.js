import { use, useEffect, useId } from 'react';
import { ToastContext } from '../context/ToastContext';
import { Toast } from './Toast';

/** Shows the toasts that are raised while its overlay is the top one, and would otherwise hide them. */
export function ToastOutlet() {
  const id = useId();
  const { toast, addOutlet } = use(ToastContext);
  useEffect(() => addOutlet(id), [addOutlet, id]);
  return toast?.outlets.at(-1) === id && <Toast {...toast} atTop />;
}
