import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** A ref for a view that, in a browser, takes the keyboard's focus when `wanted` turns true. */
export function useFocusWhen(wanted) {
  const view = useRef(null);
  useEffect(() => {
    if (wanted && Platform.OS === 'web') view.current.focus();
  }, [wanted]);
  return view;
}
