import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { narrowStock, stockSearchText } from '../../../../domain/stockCover';
import { Chip } from '../../../components/Chip';
import { DataTable } from '../../../components/DataTable';
import { ListTools } from '../../../components/ListTools';
import { NothingLeft } from '../../../components/NothingLeft';
import { useFilters } from '../../../hooks/useFilters';
import { useSearch } from '../../../hooks/useSearch';
import { useStockExport } from '../../../hooks/useSupply';
import { DistributorFilter } from './DistributorFilter';
import { StockCard } from './StockCard';
import { stockColumns } from './stockColumns';
import { StockNote } from './StockNote';

const LOWEST_FIRST = { key: 'daysOfCover', descending: false };

export function StockList({ stock }) {
  const { t } = useTranslation();
  const { filters, change, clear } = useFilters(['distributorId', 'cover']);
  const { distributorId, cover } = filters;
  const { query, setQuery, matches } = useSearch(stock.rows, stockSearchText);
  const download = useStockExport();

  const columns = useMemo(() => stockColumns(t, stock.today), [t, stock.today]);
  const rows = useMemo(() => narrowStock(matches, { distributorId, cover }), [matches, distributorId, cover]);
  const lowCount = narrowStock(matches, { distributorId, cover: 'low' }).length;

  function showAll() {
    setQuery('');
    clear();
  }

  const header = (
    <>
      <ListTools
        search={{ label: t('supply.stock.search'), value: query, onChange: setQuery }}
        exporting={{
          busy: download.isPending,
          disabled: rows.length === 0,
          onPress: () => download.mutate({ ...filters, search: query }),
        }}
      >
        <DistributorFilter
          distributors={stock.distributors.filter(({ id, ended }) => !ended || id === distributorId)}
        />
        <Chip
          label={t('supply.stock.runningLow', { count: lowCount })}
          chosen={Boolean(cover)}
          onPress={() => change({ cover: cover ? undefined : 'low' })}
        />
      </ListTools>
      <StockNote stock={stock} />
    </>
  );

  return (
    <DataTable
      {...{ columns, rows, header }}
      label={t('supply.stock.label')}
      keyOf={(row) => `${row.distributorId} ${row.productNumber}`}
      initialSort={LOWEST_FIRST}
      renderCard={(row) => <StockCard row={row} today={stock.today} />}
      empty={<NothingLeft onClear={showAll} />}
    />
  );
}
