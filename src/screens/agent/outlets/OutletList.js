import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { byPlace } from '../../../components/CardList';
import { DataTable } from '../../../components/DataTable';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { SyncBadge } from '../../../components/SyncBadge';
import { useLastVisitDays } from '../../../hooks/useFieldOutlets';
import { formatDay, NO_VALUE } from '../../../utils/format';
import { OutletCard } from './OutletCard';

const columnsOf = (t, visitDays) =>
  [
    {
      key: 'name',
      flex: 3,
      sortBy: (outlet) => outlet.name,
      render: ({ name, syncState }) => (
        <Row>
          <NameWithDetail name={name} />
          {syncState !== 'synced' && <SyncBadge state={syncState} />}
        </Row>
      ),
    },
    { key: 'address', flex: 3, render: (outlet) => outlet.address || NO_VALUE },
    { key: 'chain', flex: 2, sortBy: (outlet) => outlet.chainName, render: (outlet) => outlet.chainName ?? NO_VALUE },
    {
      key: 'visited',
      width: 120,
      sortBy: ({ id }) => visitDays.get(id),
      render: ({ id }) => (visitDays.has(id) ? formatDay(visitDays.get(id)) : NO_VALUE),
    },
  ].map((column) => ({ ...column, title: t(`outlets.columns.${column.key}`) }));

export const OutletList = memo(function OutletList({ outlets, onOpen }) {
  const { t } = useTranslation();
  const visitDays = useLastVisitDays();
  const columns = useMemo(() => columnsOf(t, visitDays), [t, visitDays]);
  return (
    <DataTable
      label={t('outlets.title')}
      columns={columns}
      rows={outlets}
      keyOf={byPlace}
      onPressRow={onOpen}
      renderCard={(outlet) => <OutletCard outlet={outlet} visitDay={visitDays.get(outlet.id)} onPress={onOpen} />}
    />
  );
});
