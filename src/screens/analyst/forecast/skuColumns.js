import { Text } from '../../../components/Text';
import { formatMonthName, formatNumber } from '../../../utils/format';
import { errorPercent, methodName } from './wording';

const DIGIT_WIDTH = 9;
const NARROWEST_FIGURE = 48;

function sourceOf(t, { next, isOwn, method }) {
  if (next === null) return t('forecast.notEnough.title');
  return isOwn ? t('forecast.list.own') : methodName(t, method);
}

export function skuColumns(t, { skus, nextMonth }) {
  const largest = skus.reduce((most, { next }) => Math.max(most, next), 0);
  return [
    {
      key: 'name',
      title: t('forecast.list.count', { count: skus.length }),
      sortBy: ({ name }) => name,
      render: (row) => (
        <>
          <Text variant="label" lines={2}>
            {row.name}
          </Text>
          <Text variant="caption" color="onQuiet" lines={1}>
            {`${row.sku} · ${sourceOf(t, row)}`}
          </Text>
        </>
      ),
    },
    {
      key: 'next',
      title: formatMonthName(nextMonth),
      numeric: true,
      width: Math.max(NARROWEST_FIGURE, formatNumber(largest).length * DIGIT_WIDTH),
      sortBy: ({ next }) => next,
      render: ({ next }) => <Text variant="label">{formatNumber(next)}</Text>,
    },
    {
      key: 'error',
      title: t('forecast.list.error'),
      numeric: true,
      width: 54,
      sortBy: ({ error }) => error?.percent,
      render: ({ error }) => (
        <Text variant="small" color="onQuiet">
          {errorPercent(error)}
        </Text>
      ),
    },
  ];
}
