import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useFeedback } from '../context/FeedbackContext';

/** Keeps every toast off the footer of a tab, for as long as that tab is in view. */
export function useRaisedToasts(isTabWithFooter) {
  const { raiseToasts } = useFeedback();
  useFocusEffect(
    useCallback(() => {
      raiseToasts(isTabWithFooter);
      return () => raiseToasts(false);
    }, [raiseToasts, isTabWithFooter]),
  );
}
