import { useTranslation } from 'react-i18next';
import { productOf } from '../../../../domain/orderDraft';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { useRecordMap } from '../../../hooks/useRecords';
import { DraftLine } from './DraftLine';

export function DraftLines({ draft: { lines }, till, repeat }) {
  const { t } = useTranslation();
  const products = useRecordMap('product');

  if (lines.length === 0) {
    return <EmptyState icon="cart-outline" action={repeat} {...t('orders.builder.empty', { returnObjects: true })} />;
  }
  return (
    <CardList
      rows={lines}
      keyOf={(line) => line.productId}
      renderCard={({ productId, qty, price }) => (
        <DraftLine product={productOf(products, productId)} {...{ qty, price, till }} />
      )}
      ListFooterComponent={
        repeat && <Button small variant="quiet" {...repeat} label={t('orders.builder.repeatRest')} />
      }
    />
  );
}
