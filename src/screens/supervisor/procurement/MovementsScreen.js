import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LEVELS } from '../../../../domain/procurement';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Grid } from '../../../components/Grid';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { StatCard } from '../../../components/StatCard';
import { useLayout } from '../../../hooks/useLayout';
import { useMovements } from '../../../hooks/useProcurement';
import { formatNumber } from '../../../utils/format';
import { CountDialog } from './CountDialog';
import { MovementList } from './MovementList';
import { supplierNameOf } from './supplierName';

export function MovementsScreen({ route }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { query, loadMore } = useMovements(route.params.id);
  const [counting, setCounting] = useState(false);
  const product = query.data?.product;
  const count = () => setCounting(true);
  const { action, ...noMovements } = t('procurement.movements.empty', { returnObjects: true });

  const renderMovements = ({ items }) => (
    <MovementList
      rows={items}
      header={
        <Grid columns={isPhone ? 2 : 4}>
          {['qty', 'onOrder', ...LEVELS].map((figure) => (
            <StatCard key={figure} label={t(`procurement.stock.${figure}`)} value={formatNumber(product[figure])} />
          ))}
        </Grid>
      }
      empty={<EmptyState icon="swap-vertical-outline" {...noMovements} action={{ label: action, onPress: count }} />}
      onEndReached={loadMore}
    />
  );

  return (
    <Screen
      back
      title={product?.name ?? t('procurement.movements.label')}
      subtitle={product && `${product.sku} · ${supplierNameOf(t, product)}`}
      awaitsSubtitle={query.isPending}
      width="reading"
      scroll={false}
      actions={product && <Button small label={t('procurement.count.open')} onPress={count} />}
    >
      <Loaded query={query}>{renderMovements}</Loaded>
      {counting && <CountDialog product={product} onClose={() => setCounting(false)} />}
    </Screen>
  );
}
