import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../context/FeedbackContext';
import { useMe } from '../../../hooks/useAccount';
import { useChangeTerms } from '../../../hooks/useLinks';
import { STEPS_BY_SIDE } from './steps';
import { TermsWizard } from './TermsWizard';

/** Changes one `part` of a link's terms. An address that names the other side's part opens one of this side's. */
export function TermsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { id, part: wanted } = route.params;
  const partFor = (side) => STEPS_BY_SIDE[side].find((step) => step === wanted) ?? STEPS_BY_SIDE[side][0];
  const side = useMe().data?.org.kind;
  const part = side && partFor(side);

  function onSaved() {
    toast(t('links.saved'));
    navigation.goBack();
  }

  return (
    <TermsWizard
      id={id}
      title={t(part ? `links.${part}.title` : 'links.title')}
      stepsFor={(choices) => [partFor(choices.side)]}
      submitLabel={t('actions.save')}
      write={useChangeTerms(id, part ?? wanted)}
      onSaved={onSaved}
    />
  );
}
