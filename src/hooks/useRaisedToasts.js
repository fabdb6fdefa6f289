import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useFeedback } from '../context/FeedbackContext';

/** Keeps every toast off a screen's footer while that screen is in view. Gives the `onLayout` that measures the footer. */
export function useRaisedToasts({ hasFooter, isTab }) {
  const { raiseToasts } = useFeedback();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      raiseToasts(hasFooter ? { height, isTab } : null);
      return () => raiseToasts(null);
    }, [raiseToasts, hasFooter, height, isTab]),
  );
  return ({ nativeEvent: { layout } }) => setHeight(layout.height);
}
