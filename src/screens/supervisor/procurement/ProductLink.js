import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NameLink } from '../../../components/NameLink';

export function ProductLink({ product: { productId, name, sku, onOrder }, dense }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = onOrder > 0 && !dense ? t('procurement.stock.awaited', { sku, count: onOrder }) : sku;
  const open = () => navigation.navigate('Movements', { id: productId });
  return <NameLink label={t('procurement.stock.open', { name, detail })} {...{ name, detail, dense }} onPress={open} />;
}
