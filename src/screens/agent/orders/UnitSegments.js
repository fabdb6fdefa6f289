import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../../components/Segments';

export const UnitSegments = memo(function UnitSegments({ value, onChange }) {
  const { t } = useTranslation();
  const options = ['units', 'cases'].map((unit) => ({ value: unit, label: t(`measures.${unit}`) }));
  return <Segments label={t('orders.builder.countIn')} options={options} value={value} onChange={onChange} />;
});
