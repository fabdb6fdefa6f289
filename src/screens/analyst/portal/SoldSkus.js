import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { skuSearchText } from '../../../../domain/products';
import { Card } from '../../../components/Card';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { NoMatches } from '../../../components/NoMatches';
import { Pager } from '../../../components/Pager';
import { SearchField } from '../../../components/SearchField';
import { Table } from '../../../components/Table';
import { usePages } from '../../../hooks/usePages';
import { useSearch } from '../../../hooks/useSearch';
import { formatNumber } from '../../../utils/format';

const PAGE_SIZE = 5;

export function SoldSkus({ skus, period, onOpen }) {
  const { t } = useTranslation();
  const ranked = useMemo(() => [...skus].sort((a, b) => b.qty - a.qty), [skus]);
  const { query, setQuery, matches, needsBox } = useSearch(ranked, skuSearchText);
  const { page, pager } = usePages(matches, PAGE_SIZE);
  const title = t('portal.overview.skus');
  const figure = (key, heading, width) => ({
    key,
    title: heading,
    width,
    numeric: true,
    render: (row) => formatNumber(row[key]),
  });
  const columns = [
    { key: 'sku', title: t('portal.product'), render: ({ name, sku }) => <NameWithDetail name={name} detail={sku} /> },
    figure('outlets', t('portal.page.outlets'), 52),
    figure('qty', t('measures.units'), 80),
  ];

  return (
    <Card fill title={title} note={period}>
      {needsBox(PAGE_SIZE) && <SearchField value={query} onChange={setQuery} />}
      {page.length > 0 ? (
        <Table label={title} columns={columns} rows={page} keyOf={({ sku }) => sku} onPressRow={onOpen} />
      ) : (
        <NoMatches />
      )}
      <Pager {...pager} />
    </Card>
  );
}
