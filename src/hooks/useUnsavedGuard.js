import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { useFeedback } from '../context/FeedbackContext';

/**
 * Asks before the user leaves a screen, or closes the browser's tab, while `unsaved` holds.
 * Gives the function that goes back without asking, for when the work has just been saved.
 */
export function useUnsavedGuard(unsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { askBeforeClosing } = useDevice();
  const finished = useRef(false);

  useEffect(() => (unsaved ? askBeforeClosing?.() : undefined), [unsaved, askBeforeClosing]);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = { ...t('unsaved', { returnObjects: true }), tone: 'danger' };
    if (finished.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return function leave() {
    finished.current = true;
    navigation.goBack();
  };
}
