import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { NameLink } from '../../../components/NameLink';

export const SkuLink = memo(function SkuLink({ sku: { sku, name, unitsPerCase }, measure, dense }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inCases = () => (unitsPerCase ? t('plans.caseOf', { sku, count: unitsPerCase }) : t('plans.inUnits', { sku }));
  const detail = measure === 'cases' ? inCases() : sku;

  const open = () => navigation.navigate('Forecast', { sku });
  return <NameLink label={t('plans.openForecast', { name, detail })} {...{ name, detail, dense }} onPress={open} />;
});
