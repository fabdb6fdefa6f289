import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, earlier, later, monthRange } from '../../domain/calendar';
import { LIMITS } from '../../domain/limits';
import { useRadioKeys } from '../hooks/useRadioKeys';
import { formatMonth, formatPeriod } from '../utils/format';
import { Button } from './Button';
import { Column } from './Column';
import { Grid } from './Grid';
import { Option } from './Option';
import { Select } from './Select';
import { Sheet } from './Sheet';

const LENGTHS = [1, 3, 6, 12];
const REACH = LIMITS.periodMonths - 1;

// Presets count back from the latest month with data, not from today, so that they suit an old file too.
function presetsOf(t, firstMonth, latestMonth) {
  const year = Number(latestMonth.slice(0, 4));
  const presets = [
    ...LENGTHS.map((count) => ({
      label: t('period.latest', { count }),
      from: addMonths(latestMonth, 1 - count),
      to: latestMonth,
    })),
    { label: t('period.yearToDate', { year }), from: `${year}-01`, to: latestMonth },
    { label: t('period.wholeYear', { year: year - 1 }), from: `${year - 1}-01`, to: `${year - 1}-12` },
  ];
  const isRepeat = (preset) => preset !== presets.find(({ from, to }) => from === preset.from && to === preset.to);
  return presets.filter((preset) => preset.to >= firstMonth && !isRepeat(preset));
}

/** The choice behind a PeriodSelect: a preset in one tap, or a first and a last month. */
export function PeriodSheet({ from, to, firstMonth, latestMonth, onChange, onClose }) {
  const { t } = useTranslation();
  const [own, setOwn] = useState({ from, to });
  const months = monthRange(earlier(firstMonth, from), later(latestMonth, to))
    .reverse()
    .map((month) => ({ value: month, label: formatMonth(month) }));
  const presets = presetsOf(t, firstMonth, latestMonth);
  const isChosen = (preset) => preset.from === own.from && preset.to === own.to;
  const keysOf = useRadioKeys(presets, isChosen);

  // Moving one end past the other, or too far from it, takes the other along.
  const setFrom = (month) => setOwn({ from: month, to: earlier(later(own.to, month), addMonths(month, REACH)) });
  const setTo = (month) => setOwn({ from: later(earlier(own.from, month), addMonths(month, -REACH)), to: month });

  function choose(period) {
    onClose();
    onChange({ from: period.from, to: period.to });
  }

  return (
    <Sheet
      title={t('period.label')}
      width={440}
      onClose={onClose}
      footer={
        <Button label={t('period.show', { period: formatPeriod(own.from, own.to) })} onPress={() => choose(own)} />
      }
    >
      <Column role="radiogroup" aria-label={t('period.presets')}>
        <Grid columns={2}>
          {presets.map((preset, index) => (
            <Option
              key={preset.label}
              role="radio"
              label={preset.label}
              detail={formatPeriod(preset.from, preset.to)}
              value={isChosen(preset)}
              onChange={() => choose(preset)}
              {...keysOf(index)}
            />
          ))}
        </Grid>
      </Column>
      <Grid columns={2}>
        <Select label={t('period.from')} options={months} searchable={false} value={own.from} onChange={setFrom} />
        <Select label={t('period.to')} options={months} searchable={false} value={own.to} onChange={setTo} />
      </Grid>
    </Sheet>
  );
}
