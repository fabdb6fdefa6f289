import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { useFeedback } from '../context/FeedbackContext';

/** Asks before the user leaves a screen, or closes the browser's tab, while `unsaved` holds. */
export function useUnsavedGuard(unsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { askBeforeClosing } = useDevice();

  useEffect(() => (unsaved ? askBeforeClosing?.() : undefined), [unsaved, askBeforeClosing]);

  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirm({ ...t('unsaved', { returnObjects: true }), tone: 'danger' })) navigation.dispatch(data.action);
  });
}
