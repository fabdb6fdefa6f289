import { useLayoutEffect } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useFocusReturn } from '../hooks/useFocusReturn';

/** Stands before an overlay's Modal, so that an overlay beneath lets go of the focus before a new field asks for it. */
export function OverlayFocus() {
  const { focus } = useDevice();
  useLayoutEffect(() => focus?.coverOverlays(), [focus]);
  useFocusReturn();
  return null;
}
