import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasBegun, OFFSITE_LIMIT_M } from '../../../../domain/visits';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { colors } from '../../../styles/theme';
import { formatWeekday } from '../../../utils/format';
import { HandOverSheet } from '../routes/HandOverSheet';
import { DayWithMap } from './DayWithMap';
import { agentPin, drawRoute, offsitePin } from './pins';
import { Scorecard } from './Scorecard';
import { StopCard } from './StopCard';
import { routeSummary } from './wording';

function dayMap(t, { agent, date, today, stops }) {
  const { pins, lines, ...texts } = drawRoute(t, stops);
  const strays = stops.flatMap((stop) =>
    stop.visits.filter((visit) => visit.distanceM > OFFSITE_LIMIT_M).map((visit) => [offsitePin(t, visit), stop]),
  );
  const here = date === today ? [agentPin(t, agent, colors.darkBar)] : [];
  return {
    ...texts,
    pins: [...here, ...pins, ...strays.map(([pin]) => pin)],
    lines: [...lines, ...strays.map((points) => ({ id: points[0].id, points, color: colors.warning, dashed: true }))],
  };
}

export function AgentDay({ day, onChangeDay, onPlan }) {
  const { t } = useTranslation();
  const [handingOver, setHandingOver] = useState(false);
  const { agent, date, today, stops, scores, currency } = day;
  const planned = stops.filter((stop) => stop.planned);
  const unvisited = planned.filter((stop) => !hasBegun(stop) && !stop.closed);

  const heading = (
    <Row justify="space-between">
      <NameWithDetail name={formatWeekday(date)} detail={routeSummary(t, planned)} />
      {unvisited.length > 0 && (
        <Button
          small
          variant="secondary"
          icon="swap-horizontal"
          label={t('team.handOver.open')}
          onPress={() => setHandingOver(true)}
        />
      )}
    </Row>
  );
  const nothing =
    date < today
      ? t('team.day.emptyPast', { returnObjects: true })
      : { ...t('team.day.empty', { returnObjects: true }), action: { label: t('team.day.addFirst'), onPress: onPlan } };

  return (
    <>
      <DayWithMap
        day={day}
        onChangeDay={onChangeDay}
        aboveMap={<Scorecard scores={scores} currency={currency} />}
        map={dayMap(t, day)}
        header={stops.length > 0 ? heading : null}
        rows={stops}
        renderCard={(stop, index) => <StopCard stop={stop} index={index} currency={currency} />}
        empty={<EmptyState icon="trail-sign-outline" {...nothing} />}
      />
      {handingOver && (
        <HandOverSheet
          agentId={agent.id}
          date={date}
          today={today}
          stops={unvisited}
          onClose={() => setHandingOver(false)}
        />
      )}
    </>
  );
}
