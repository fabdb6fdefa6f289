import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/RowCard';
import { joinFacts } from '../../../utils/format';

export const OutletCard = memo(function OutletCard({ outlet, onPress }) {
  const { t } = useTranslation();
  const { name, address, code, chain, distributor } = outlet;
  const belonging = joinFacts(code && t('catalogue.outlets.code', { code }), chain, distributor);
  return (
    <RowCard title={name} detail={[address, belonging].filter(Boolean).join('\n')} onPress={() => onPress(outlet)} />
  );
});
