import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';

export function OutletButton({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.navigate('Outlet', { id }, { pop: true });
  return <IconButton icon="storefront-outline" label={t('visit.outletDetails')} onPress={open} />;
}
