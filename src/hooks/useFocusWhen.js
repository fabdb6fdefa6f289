import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** A ref, new or `given`, for a view that in a browser takes the keyboard's focus when `wanted` turns true. */
export function useFocusWhen(wanted, given) {
  const own = useRef(null);
  const view = given ?? own;
  useEffect(() => {
    if (wanted && Platform.OS === 'web') view.current.focus();
  }, [wanted, view]);
  return view;
}
