import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/RowCard';
import { SyncBadge } from '../../../components/SyncBadge';
import { formatWeekday, joinFacts } from '../../../utils/format';

export const OutletCard = memo(function OutletCard({ outlet, visitDay, onPress }) {
  const { t } = useTranslation();
  const facts = joinFacts(outlet.chainName, visitDay && t('outlets.visited', { day: formatWeekday(visitDay) }));
  return (
    <RowCard
      title={outlet.name}
      detail={[outlet.address, facts].filter(Boolean).join('\n')}
      badge={outlet.syncState !== 'synced' && <SyncBadge state={outlet.syncState} />}
      onPress={() => onPress(outlet)}
    />
  );
});
