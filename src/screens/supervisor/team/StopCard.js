import { useTranslation } from 'react-i18next';
import { PinFace } from '../../../components/map/PinFace';
import { RowCard } from '../../../components/RowCard';
import { VisitStatusBadge } from '../../../components/VisitStatusBadge';
import { joinFacts } from '../../../utils/format';
import { stopFace } from './pins';
import { VisitDetails } from './VisitDetails';

export function StopCard({ stop, index, currency }) {
  const { t } = useTranslation();
  return (
    <RowCard
      leading={<PinFace {...stopFace(t, stop, index)} />}
      title={stop.name}
      detail={joinFacts(!stop.planned && t('team.visit.unplanned'), stop.address)}
      badge={<VisitStatusBadge status={stop.status} />}
    >
      {stop.visits.map((visit) => (
        <VisitDetails key={visit.id} visit={visit} currency={currency} />
      ))}
    </RowCard>
  );
}
