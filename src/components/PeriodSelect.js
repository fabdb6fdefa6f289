import { useState } from 'react';
import { PeriodChip } from './PeriodChip';
import { PeriodSheet } from './PeriodSheet';

/**
 * A filter pill for a run of months, which gives `onChange({from, to})`. It offers the months from `firstMonth` to
 * `latestMonth`, and presets that end with the latter.
 */
export function PeriodSelect({ from, to, firstMonth, latestMonth, onChange }) {
  const [open, setOpen] = useState(false);

  return (
    <>
      <PeriodChip from={from} to={to} onPress={() => setOpen(true)} />
      {open && (
        <PeriodSheet
          {...{ from, to, onChange }}
          firstMonth={firstMonth ?? from}
          latestMonth={latestMonth ?? to}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
