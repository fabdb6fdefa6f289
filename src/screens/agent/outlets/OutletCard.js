import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { RowCard } from '../../../components/RowCard';
import { SyncBadge } from '../../../components/SyncBadge';
import { formatWeekday, joinFacts } from '../../../utils/format';

/** Where a press does not open the outlet, `icon` shows what it does, in place of the chevron. */
export const OutletCard = memo(function OutletCard({ outlet, visitDay, icon, onPress }) {
  const { t } = useTranslation();
  const facts = joinFacts(outlet.chainName, visitDay && t('outlets.visited', { day: formatWeekday(visitDay) }));
  const press = () => onPress(outlet);
  return (
    <RowCard
      title={outlet.name}
      detail={[outlet.address, facts].filter(Boolean).join('\n')}
      badge={outlet.syncState !== 'synced' && <SyncBadge state={outlet.syncState} />}
      // It does what the card does, so keyboards and screen readers pass it by.
      action={icon && <IconButton aria-hidden tabIndex={-1} variant="quiet" icon={icon} onPress={press} />}
      onPress={press}
    />
  );
});
