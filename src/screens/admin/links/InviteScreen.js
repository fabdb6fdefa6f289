import { useTranslation } from 'react-i18next';
import { newInvitation } from '../../../../domain/schemas/links';
import { useFeedback } from '../../../context/FeedbackContext';
import { useMe } from '../../../hooks/useAccount';
import { useInvite } from '../../../hooks/useLinks';
import { linkingSteps } from './steps';
import { TermsWizard } from './TermsWizard';

export function InviteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const side = useMe().data?.org.kind;

  function onSaved({ email }) {
    toast(t('links.invite.sent', { email }));
    navigation.popToTop();
  }

  return (
    <TermsWizard
      title={t('links.invite.title', { context: side })}
      stepsFor={(choices) => ['email', ...linkingSteps(choices)]}
      email={route.params?.email}
      schema={newInvitation}
      submitLabel={t('links.invite.submit')}
      write={useInvite()}
      onSaved={onSaved}
    />
  );
}
