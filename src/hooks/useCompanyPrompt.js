import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';
import { errorText } from '../utils/errorText';

/** Gives what to do when a write that makes a document fails: lead to the company's details if they are missing. */
export function useCompanyPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useFeedback();

  return async (error) => {
    if (error.code !== 'company_details_missing') return toast(errorText(t, error), { tone: 'danger' });
    const question = { ...t('approvals.company', { returnObjects: true }), icon: 'business-outline' };
    return (await confirm(question)) && navigation.navigate('Company');
  };
}
