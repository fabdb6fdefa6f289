import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable } from '../../../components/DataTable';
import { IconButton } from '../../../components/IconButton';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import { useChangeItemCode, useForgetItemCode } from '../../../hooks/useDistributors';
import { useSearch } from '../../../hooks/useSearch';
import { ProductSheet } from './ProductSheet';

const textOf = ({ code, sku, name }) => [code, sku, name].join(' ');

export function ItemCodeTable({ distributorId, codes }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const change = useChangeItemCode(distributorId);
  const forget = useForgetItemCode(distributorId);
  const { query, setQuery, matches } = useSearch(codes, textOf);
  const [changing, setChanging] = useState(null);

  async function askToForget(code) {
    const title = t('portal.codes.forgetTitle', { code });
    const message = t('portal.codes.forgetMessage');
    if (await confirm({ title, message, confirmLabel: t('portal.forget'), tone: 'danger' })) forget.mutate(code);
  }
  const meaningOf = ({ productId, sku, name }) => (
    <NameWithDetail
      name={productId ? name : t('portal.codes.ignored')}
      detail={productId ? sku : t('portal.codes.ignoredDetail')}
    />
  );
  const actionsFor = (item) => (
    <Row gap="xs">
      <IconButton
        icon="create-outline"
        label={t('portal.codes.change', { code: item.code })}
        onPress={() => setChanging(item)}
      />
      <IconButton
        icon="trash-outline"
        label={t('portal.codes.forget', { code: item.code })}
        onPress={() => askToForget(item.code)}
      />
    </Row>
  );
  const columns = [
    { key: 'code', title: t('portal.codes.theirs') },
    { key: 'product', title: t('portal.product'), flex: 2, render: meaningOf },
    { key: 'actions', width: 92, render: actionsFor },
  ];

  return (
    <>
      <SearchField value={query} onChange={setQuery} />
      <DataTable
        label={t('portal.page.codes')}
        columns={columns}
        rows={matches}
        keyOf={({ code }) => code}
        header={
          <Text variant="small" color="secondary">
            {t('portal.codes.note')}
          </Text>
        }
        renderCard={(item) => (
          <RowCard title={item.code} action={actionsFor(item)}>
            {meaningOf(item)}
          </RowCard>
        )}
      />
      {changing && (
        <ProductSheet
          ignorable
          theirName={changing.code}
          value={changing.productId}
          onChange={(product) => change.mutate({ code: changing.code, productId: product?.id ?? null })}
          onClose={() => setChanging(null)}
        />
      )}
    </>
  );
}
