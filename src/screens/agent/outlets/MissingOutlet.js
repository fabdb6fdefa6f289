import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

export function MissingOutlet() {
  const { t } = useTranslation(undefined, { keyPrefix: 'outlets' });
  const navigation = useNavigation();
  const action = { label: t('openList'), onPress: () => navigation.popTo('Tabs', { screen: 'Outlets' }) };
  return (
    <Screen back title={t('one')}>
      <EmptyState icon="storefront-outline" {...t('missing', { returnObjects: true })} action={action} />
    </Screen>
  );
}
