import { useTranslation } from 'react-i18next';
import { hasBegun, OFFSITE_LIMIT_M } from '../../../../domain/visits';
import { Badge } from '../../../components/Badge';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { RowCard } from '../../../components/RowCard';
import { VisitStatusBadge } from '../../../components/VisitStatusBadge';
import { formatMetres, formatWeekday, joinFacts } from '../../../utils/format';
import { visitTimes } from './visitTimes';

/** How the visit stands: when and where the agent checked in, or why not. */
export function VisitSummary({ outlet, visit = { status: 'planned' }, onRoute, today }) {
  const { t } = useTranslation();
  const { status, date = today, noGps, distanceM = null } = visit;
  const unplanned = status === 'planned' && date === today && !onRoute;
  const flagged = noGps || distanceM > OFFSITE_LIMIT_M;
  const distance = distanceM !== null && t('visit.fromOutlet', { distance: formatMetres(distanceM) });
  const [title, detail] = hasBegun(visit)
    ? [visitTimes(t, visit), !flagged && distance]
    : [t('visit.notBegun'), visit.skipReason ?? t('visit.before')];

  return (
    <>
      <RowCard
        title={title}
        detail={joinFacts(date !== today && formatWeekday(date), detail)}
        badge={unplanned ? <Badge label={t('today.unplanned')} /> : <VisitStatusBadge status={status} />}
      >
        {flagged && (
          <Notice
            tone="warning"
            icon="location-outline"
            title={noGps ? t('visit.noGps') : distance}
            message={visit.offsiteReason}
          />
        )}
      </RowCard>
      {!outlet.active && <Notice tone="warning" message={t('outlets.archivedNotice')} />}
      <ErrorNotice error={visit.syncError} />
    </>
  );
}
