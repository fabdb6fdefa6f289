import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Change } from '../../../components/Change';
import { Column } from '../../../components/Column';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Table } from '../../../components/Table';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useWidth } from '../../../hooks/useWidth';
import { formatSigned, NO_VALUE } from '../../../utils/format';
import { ReachBar } from './ReachBar';
import { formatPoints } from './wording';

const PAGE_SIZE = 7;
const ROOM_FOR_ALL_COLUMNS = 560;
const WIDEST_FIRST = { key: 'percent', descending: true };

const gainedText = ({ gained }) => formatSigned(gained);
const lostText = ({ lost }) => formatSigned(lost && -lost);

function columnsOf(t, { subject, narrow, compared, withPoints }) {
  const figure = (key, width, render) => ({
    key,
    title: t(`dashboard.ranking.${key}`),
    numeric: true,
    width,
    sortBy: (row) => row[key],
    render,
  });
  const name = {
    key: 'name',
    title: subject,
    sortBy: (row) => row.name,
    render: (row) => <NameWithDetail name={row.name} detail={row.sku ?? row.note} lines={4} />,
  };
  const reach = figure('percent', narrow ? 88 : 152, (row) => <ReachBar {...row} stacked={narrow} />);
  const moves = [figure('gained', 54, gainedText), figure('lost', 44, lostText)];
  const movesText = (row) => t('dashboard.ranking.moves', { gained: gainedText(row), lost: lostText(row) });
  const bothMoves = {
    ...figure('change', 80, (row) => (row.gained === null ? NO_VALUE : movesText(row))),
    sortBy: ({ gained, lost }) => gained - lost,
  };
  const points = figure('change', 80, (row) =>
    row.change === null ? (
      NO_VALUE
    ) : (
      <Column align="flex-end">
        <Change value={row.change} format={(change) => formatPoints(t, change)} />
        {narrow && (
          <Text variant="caption" color="secondary" align="right">
            {movesText(row)}
          </Text>
        )}
      </Column>
    ),
  );

  if (!compared) return [name, reach];
  if (!withPoints) return narrow ? [name, reach, bothMoves] : [name, reach, ...moves];
  return narrow ? [name, reach, points] : [name, reach, points, ...moves];
}

/**
 * SKUs or places, ranked by distribution. Where the period is `compared`, each has its outlets gained and lost, and
 * `withPoints` its change.
 */
export function Ranking({ subject, compared, withPoints, ...table }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [width, onLayout] = useWidth();
  const narrow = width > 0 ? width < ROOM_FOR_ALL_COLUMNS : isPhone;
  const columns = useMemo(
    () => columnsOf(t, { subject, narrow, compared, withPoints }),
    [t, subject, narrow, compared, withPoints],
  );
  return (
    <Column gap="md" onLayout={onLayout}>
      <Table columns={columns} initialSort={WIDEST_FIRST} pageSize={PAGE_SIZE} {...table} />
    </Column>
  );
}
