import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';

/** When a screen or overlay closes, gives the keyboard's focus back to the control that opened it. */
export function useFocusReturn() {
  const { focus } = useDevice();
  // Noted while rendering: by the time of an effect, a field inside may have taken it.
  const [giveBack] = useState(() => focus?.note());
  useEffect(() => giveBack, [giveBack]);
}
