import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { pushParams } from '../navigation/paramHistory';

const NO_PARAMS = {};

/**
 * A tab's filters, which live in its URL as text. Each change is a step that Back undoes; `undefined` clears one.
 */
export function useViewParams() {
  const navigation = useNavigation();
  const { params = NO_PARAMS } = useRoute();
  return [params, useCallback((changes) => navigation.dispatch(pushParams(changes)), [navigation])];
}
