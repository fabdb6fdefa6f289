import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isToVisit } from '../../../../domain/agentDay';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useToday } from '../../../hooks/useToday';
import { useOpenVisit } from '../../../hooks/useVisit';
import { formatWeekday } from '../../../utils/format';
import { AddStopSheet } from './AddStopSheet';
import { DayProgress } from './DayProgress';
import { NextStep } from './NextStep';
import { StopCard } from './StopCard';

// By the afternoon, more finished stops than this would push the next one out of sight.
const MOST_FINISHED_SHOWN = 3;

const isAhead = (stop) => isToVisit(stop) || stop.status === 'inProgress';

export function TodayScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'today' });
  const { date, stops, addStop, optimiser } = useToday();
  const open = useOpenVisit();
  const [adding, setAdding] = useState(false);
  const [unfolded, setUnfolded] = useState(false);

  const next = stops.find(isToVisit);
  const onwardId = open?.outletId ?? next?.outlet.id;
  const finished = stops.findIndex(isAhead);
  const canFold = finished > MOST_FINISHED_SHOWN;
  const folded = canFold && !unfolded ? finished : 0;
  const add = { label: t('add'), icon: 'add', onPress: () => setAdding(true) };
  const openVisit = useCallback((outletId) => navigation.navigate('Visit', { outletId }), [navigation]);

  const header = stops.length > 0 && (
    <>
      <DayProgress stops={stops} optimiser={optimiser} />
      {canFold && (
        <Button
          small
          variant="plain"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={unfolded ? t('hideSettled') : t('showSettled', { count: finished })}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={formatWeekday(date)}
      width="reading"
      scroll={false}
      actions={stops.length > 0 && <Button small variant="quiet" {...add} />}
      footer={onwardId && <NextStep outletId={onwardId} open={open} onOpen={openVisit} />}
    >
      <CardList
        rows={stops.slice(folded)}
        keyOf={(stop) => stop.outlet.id}
        header={header}
        renderCard={(stop, index) => (
          <StopCard {...stop} number={folded + index + 1} isNext={!open && stop === next} onOpen={openVisit} />
        )}
        empty={
          <EmptyState
            icon="today-outline"
            {...t('empty', { returnObjects: true })}
            action={{ ...add, label: t('addFirst') }}
          />
        }
      />
      {adding && <AddStopSheet stops={stops} onAdd={addStop} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
