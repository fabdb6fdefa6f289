import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/RowCard';

export const OutletCard = memo(function OutletCard({ outlet, onPress }) {
  const { t } = useTranslation();
  const { name, address, code, chain, distributor } = outlet;
  const belonging = [code && t('catalogue.outlets.code', { code }), chain, distributor].filter(Boolean).join(' · ');
  return (
    <RowCard title={name} detail={[address, belonging].filter(Boolean).join('\n')} onPress={() => onPress(outlet)} />
  );
});
