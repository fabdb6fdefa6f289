import { useTranslation } from 'react-i18next';
import { monthRange } from '../../../../domain/calendar';
import { MonthChart } from '../../../components/charts/MonthChart';
import { Column } from '../../../components/Column';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { chartColors, size } from '../../../styles/theme';
import { errorInWords, methodName } from './wording';

const LINE_COLORS = { standard: chartColors.marked, seasonal: chartColors.second };

export function ReplaySheet({ figures: { name, methods }, onClose }) {
  const { t } = useTranslation();
  const tried = methods.standard.replay;
  const months = monthRange(tried[0].month, tried.at(-1).month);
  const valuesOf = (replay, field) => months.map((month) => replay.find((one) => one.month === month)?.[field] ?? null);

  const series = [
    { label: t('forecast.chart.sales'), kind: 'bar', color: chartColors.faint, values: valuesOf(tried, 'actual') },
    ...Object.entries(methods).map(([method, { replay }]) => ({
      label: methodName(t, method),
      kind: 'line',
      dashed: method === 'standard',
      color: LINE_COLORS[method],
      values: valuesOf(replay, 'forecast'),
    })),
  ];

  return (
    <Sheet title={t('forecast.replay.title')} width={size.reading} onClose={onClose}>
      <Text variant="small" color="secondary">
        {t('forecast.replay.message', { name })}
      </Text>
      <MonthChart unit={t('forecast.chart.unit')} months={months} series={series} />
      {Object.entries(methods).map(([method, { error }]) => (
        <Column key={method}>
          <Text variant="label">{methodName(t, method)}</Text>
          <Text variant="small">{errorInWords(t, error)}</Text>
        </Column>
      ))}
    </Sheet>
  );
}
