import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { DayWithMap } from '../team/DayWithMap';
import { drawRoute } from '../team/pins';
import { AddOutletsSheet } from './AddOutletsSheet';
import { RouteStop } from './RouteStop';
import { RouteTools } from './RouteTools';

const ROOM_FOR_MAP_AND_ROWS = 840;

export function RouteEditor({ day, draft, startAdding, onChangeDay }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { agent, date, today } = day;
  const isOver = date < today;
  const stops = isOver ? [] : draft.stops;
  const [adding, setAdding] = useState(!isOver && stops.length === 0 && startAdding);
  const others = (stop) => stops.filter((other) => other !== stop);

  function move(stop, place) {
    const moved = others(stop);
    moved.splice(place, 0, stop);
    draft.change({ stops: moved });
  }

  const { action, ...lead } = t(isOver ? 'team.route.past' : 'team.route.empty', { returnObjects: true });
  const onPress = () => (isOver ? onChangeDay(today) : setAdding(true));

  return (
    <>
      <DayWithMap
        day={day}
        onChangeDay={onChangeDay}
        map={drawRoute(t, stops)}
        isMapLast={height < ROOM_FOR_MAP_AND_ROWS}
        header={isOver ? null : <RouteTools day={day} draft={draft} onAdd={onPress} />}
        rows={stops}
        renderCard={(stop, index) => (
          <RouteStop
            stop={stop}
            index={index}
            count={stops.length}
            onMove={(place) => move(stop, place)}
            onRemove={() => draft.change({ stops: others(stop) })}
          />
        )}
        empty={<EmptyState icon="trail-sign-outline" {...lead} action={{ label: action, onPress }} />}
      />
      {adding && (
        <AddOutletsSheet
          agentId={agent.id}
          date={date}
          stops={stops}
          onAdd={(outlets) => draft.change({ stops: [...stops, ...outlets] })}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
