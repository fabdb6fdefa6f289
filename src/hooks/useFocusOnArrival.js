import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDevice } from '../context/DeviceContext';

/** A ref for the view around a screen. The keyboard's focus moves into it each time that it comes to the front. */
export function useFocusOnArrival() {
  const { focus } = useDevice();
  const inFront = useIsFocused();
  const screen = useRef(null);
  useEffect(() => {
    if (inFront) focus?.arriveAt(screen.current);
  }, [focus, inFront]);
  return screen;
}
