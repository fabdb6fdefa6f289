import { useRef } from 'react';

/** Takes the keyboard past the products: to Submit order, or to the panel while there is nothing to submit. */
export function useSkipToOrder(canSubmit) {
  const panelRef = useRef(null);
  const submitRef = useRef(null);
  const skip = () => (canSubmit ? submitRef : panelRef).current.focus();

  function skipOnShortcut(event) {
    if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey) || !panelRef.current) return;
    // A dialog's keys pass through here too, and it keeps the focus.
    if (!event.currentTarget.contains(event.target)) return;
    // The control that has the focus would take it for a plain Enter.
    event.preventDefault();
    event.stopPropagation();
    skip();
  }

  return { panelRef, submitRef, skip, skipOnShortcut };
}
