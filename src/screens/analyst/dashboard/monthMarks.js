import { chartColors } from '../../../styles/theme';

/** What both month charts show of `months`: the period, the month in progress and months that are still owed. */
export function monthMarks(t, months, onNarrow) {
  const noteOf = ({ soFar, incomplete }) =>
    (incomplete && t('dashboard.months.incomplete')) || (soFar && t('dashboard.months.soFarNote'));

  return {
    months: months.map(({ month }) => month),
    marked: { from: months.findIndex(({ inPeriod }) => inPeriod), to: months.length - 1 },
    tags: months.map(({ soFar }) => soFar && t('dashboard.soFar')),
    notes: months.map(noteOf),
    legend: [{ label: t('dashboard.months.incomplete'), color: chartColors.markedSoft }],
    onPressMonth: (month) => onNarrow({ from: month, to: month }),
  };
}

/** The bars of one of the months' figures, strong inside the period. */
export const monthBars = (label, months, figure) => ({
  label,
  kind: 'bar',
  color: chartColors.main,
  values: months.map((month) => month[figure]),
  colors: months.map(({ inPeriod, incomplete }) => chartColors[incomplete ? 'markedSoft' : inPeriod ? 'main' : 'soft']),
});
