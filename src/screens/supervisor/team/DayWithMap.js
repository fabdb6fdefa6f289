import { useState } from 'react';
import { DayDialog } from './DayDialog';
import { ListWithMap } from './ListWithMap';
import { WeekStrip } from './WeekStrip';

/** A ListWithMap of one `day` of an agent, under the means to choose another. */
export function DayWithMap({ day: { date, today, days }, onChangeDay, ...list }) {
  const [choosing, setChoosing] = useState(false);
  const choice = { date, today, onChange: onChangeDay };

  return (
    <>
      <ListWithMap
        top={<WeekStrip {...choice} days={days} onOpenCalendar={() => setChoosing(true)} />}
        mapKey={date}
        {...list}
      />
      {choosing && <DayDialog {...choice} onClose={() => setChoosing(false)} />}
    </>
  );
}
