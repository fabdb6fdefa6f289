import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { useOutletChains } from '../../../hooks/useNames';
import { useSettled } from '../../../hooks/useSettled';
import { joinFacts, NO_VALUE } from '../../../utils/format';

export function DistributorOutlets({ distributor: { id: distributorId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed);
  const { query, loadMore } = useOutletChains({ distributorId, search });
  const uploadList = () => navigation.navigate('Upload', { distributorId, kind: 'outlets' });
  const closedBadge = <Badge label={t('portal.outlets.closed')} />;

  const columns = [
    { key: 'name', flex: 2, render: ({ name, code }) => <NameWithDetail name={name} detail={code} /> },
    { key: 'address', flex: 2, render: ({ address }) => address || NO_VALUE },
    { key: 'chain', render: ({ chain }) => chain ?? NO_VALUE },
    { key: 'state', width: 72, render: ({ closed }) => (closed ? closedBadge : t('portal.outlets.active')) },
  ].map((column) => ({ ...column, title: t(`portal.outlets.${column.key}`) }));
  const header = (count) => (
    <Row justify="space-between">
      <Text variant="label">{t('portal.outlets.count', { count })}</Text>
      <Button small variant="secondary" label={t('portal.outlets.upload')} onPress={uploadList} />
    </Row>
  );
  const noOutlets = (
    <EmptyState
      icon="storefront-outline"
      title={t('portal.outlets.empty')}
      message={t('portal.outlets.emptyMessage')}
      action={{ label: t('portal.outlets.addFirst'), onPress: uploadList }}
    />
  );

  return (
    <>
      <SearchField label={t('portal.outlets.search')} value={typed} onChange={setTyped} />
      <Loaded query={query}>
        {({ items, total }) => (
          <DataTable
            label={t('portal.page.outlets')}
            columns={columns}
            rows={items}
            keyOf={({ number }) => number}
            header={total > 0 ? header(total) : null}
            empty={search ? undefined : noOutlets}
            onEndReached={loadMore}
            renderCard={({ name, code, address, chain, closed }) => (
              <RowCard title={name} detail={joinFacts(code, address, chain)} badge={closed && closedBadge} />
            )}
          />
        )}
      </Loaded>
    </>
  );
}
