import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../context/FeedbackContext';
import { useAccept } from '../../../hooks/useLinks';
import { linkingSteps } from './steps';
import { TermsWizard } from './TermsWizard';

export function AcceptScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { id } = route.params;

  function onSaved() {
    toast(t('links.accept.done'));
    navigation.popToTop();
  }

  return (
    <TermsWizard
      id={id}
      title={t('links.accept.title')}
      stepsFor={linkingSteps}
      submitLabel={t('links.accept.submit')}
      write={useAccept(id)}
      onSaved={onSaved}
    />
  );
}
