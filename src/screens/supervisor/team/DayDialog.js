import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, earlier, later, monthOf } from '../../../../domain/calendar';
import { DaySelect } from '../../../components/DaySelect';
import { Dialog } from '../../../components/Dialog';

const MONTHS_BACK = 60;
const MONTHS_AHEAD = 12;

export function DayDialog({ date, today, onChange, onClose }) {
  const { t } = useTranslation();
  const [day, setDay] = useState(date);

  function show() {
    onClose();
    onChange(day);
  }

  return (
    <Dialog
      icon="calendar-outline"
      title={t('team.week.choose')}
      action={{ label: t('team.week.show'), onPress: show }}
      onClose={onClose}
    >
      <DaySelect
        label={t('team.week.month')}
        from={addMonths(monthOf(earlier(date, today)), -MONTHS_BACK)}
        to={addMonths(monthOf(later(date, today)), MONTHS_AHEAD)}
        value={day}
        onChange={setDay}
      />
    </Dialog>
  );
}
