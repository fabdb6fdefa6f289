import { useEffect, useEffectEvent } from 'react';
import { useUnsavedGuard } from './useUnsavedGuard';

/** Guards what is typed in `form` until the mutation `write` has succeeded, and then calls `onSaved` with its input. */
export function useLeaveWhenSaved(form, write, onSaved) {
  useUnsavedGuard(form.formState.isDirty && !write.isSuccess);
  // Leaving waits for the render in which the guard is off.
  const leave = useEffectEvent(() => onSaved(write.variables));
  useEffect(() => {
    if (write.isSuccess) leave();
  }, [write.isSuccess]);
}
