import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** What a supervisor can get on with while an empty list waits for the admin. */
export function useCompanyAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('company.open'), onPress: () => navigation.navigate('Company') };
}
