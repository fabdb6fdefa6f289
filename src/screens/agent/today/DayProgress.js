import { useTranslation } from 'react-i18next';
import { isToVisit } from '../../../../domain/agentDay';
import { isPlaced } from '../../../../domain/geo';
import { sum } from '../../../../domain/lists';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LocationNotice } from '../../../components/LocationNotice';
import { ProgressBar } from '../../../components/ProgressBar';
import { useLayout } from '../../../hooks/useLayout';
import { colors } from '../../../styles/theme';
import { formatMetres, joinFacts } from '../../../utils/format';
import { OptimiseOutcome } from './OptimiseOutcome';

export function DayProgress({ stops, optimiser }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'today' });
  const { isPhone } = useLayout();
  const [done, skipped] = ['done', 'skipped'].map((status) => stops.filter((stop) => stop.status === status).length);
  const left = stops.filter(isToVisit);
  const metres = sum(left.map((stop) => stop.legM));
  const finished = done + skipped === stops.length;
  const title = t('progress', { done, total: stops.length });
  const note = joinFacts(
    finished && t('finished'),
    left.length > 0 && t('left', { count: left.length }),
    metres > 0 && formatMetres(metres),
    skipped > 0 && t('skipped', { count: skipped }),
  );

  const canOptimise = left.length > 1 && left.some((stop) => isPlaced(stop.outlet));
  const optimise = canOptimise && (
    <Button
      small
      variant={isPhone ? 'secondary' : 'quiet'}
      icon="navigate-outline"
      label={t('optimise.action')}
      busy={optimiser.locating}
      onPress={optimiser.optimise}
    />
  );

  return (
    <Card title={title} note={note} action={!isPhone && optimise}>
      <ProgressBar label={title} value={done / stops.length} color={finished ? colors.success : colors.accent} />
      {isPhone && optimise}
      <LocationNotice problem={optimiser.problem} />
      {optimiser.outcome && <OptimiseOutcome {...optimiser.outcome} onUndo={optimiser.undo} />}
    </Card>
  );
}
