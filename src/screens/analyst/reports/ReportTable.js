import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { DataTable } from '../../../components/DataTable';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { firstDayOf, lastDayOf, monthOf } from '../../../../domain/calendar';
import { useLayout } from '../../../hooks/useLayout';
import {
  formatAge,
  formatDayRange,
  formatInstant,
  formatNumber,
  formatPeriod,
  joinFacts,
  NO_VALUE,
} from '../../../utils/format';
import { ReportBadge } from './ReportBadge';

function coverOf({ fromDay, toDay }) {
  if (!fromDay) return null;
  const [from, to] = [monthOf(fromDay), monthOf(toDay)];
  const wholeMonths = fromDay === firstDayOf(from) && toDay === lastDayOf(to);
  return wholeMonths ? formatPeriod(from, to) : formatDayRange(fromDay, toDay);
}

// Until it is published, a file's totals change with its range and codes, and only its preview has them right.
const rowsOf = ({ publishedAt, rows }) => (publishedAt ? rows : null);
const unitsOf = ({ publishedAt, kind, qty }) => (publishedAt && kind !== 'outlets' ? qty : null);

export function ReportTable({ reports, ...list }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatUpload = useLayout().isDesktop ? formatInstant : formatAge;
  const open = ({ id }) => navigation.navigate('Report', { id });
  const kindOf = ({ kind }) => t(`reports.kinds.${kind}`);

  const columns = [
    { key: 'file', flex: 3, render: (one) => <NameWithDetail name={one.distributorName} detail={one.fileName} /> },
    {
      key: 'covers',
      flex: 2,
      render: (one) => <NameWithDetail name={coverOf(one) ?? NO_VALUE} detail={kindOf(one)} />,
    },
    { key: 'rows', width: 64, numeric: true, render: (one) => formatNumber(rowsOf(one)) },
    { key: 'units', width: 88, numeric: true, render: (one) => formatNumber(unitsOf(one)) },
    { key: 'state', width: 128, centred: true, render: (one) => <ReportBadge report={one} /> },
    {
      key: 'uploaded',
      flex: 2.3,
      render: (one) => <NameWithDetail name={one.uploadedBy} detail={formatUpload(one.uploadedAt)} />,
    },
  ].map((column) => ({ ...column, title: t(`reports.list.${column.key}`) }));

  const card = (report) => (
    <RowCard
      title={report.distributorName}
      detail={joinFacts(kindOf(report), coverOf(report), unitsOf(report) && t('reports.units', { count: report.qty }))}
      onPress={() => open(report)}
    >
      <Row gap="md">
        <Column grow>
          <Text variant="caption" color="secondary" lines={1}>
            {report.fileName}
          </Text>
          <Text variant="caption" color="secondary" lines={1}>
            {joinFacts(formatUpload(report.uploadedAt), report.uploadedBy)}
          </Text>
        </Column>
        <ReportBadge report={report} />
      </Row>
    </RowCard>
  );

  return (
    <DataTable
      label={t('portal.tabs.reports')}
      columns={columns}
      rows={reports}
      onPressRow={open}
      renderCard={card}
      {...list}
    />
  );
}
