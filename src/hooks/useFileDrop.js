import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../context/DeviceContext';

/** Hands a file that is dropped on the screen to `onFile`, on a device where files can be dropped. */
export function useFileDrop(onFile) {
  const { watchFileDrops } = useDevice();
  const focused = useIsFocused();
  const [hovering, setHovering] = useState(false);
  const take = useEffectEvent(onFile);

  useEffect(
    () => (focused ? watchFileDrops?.({ onHover: setHovering, onDrop: (file) => take(file) }) : undefined),
    [focused, watchFileDrops],
  );
  return { canDrop: Boolean(watchFileDrops), hovering };
}
