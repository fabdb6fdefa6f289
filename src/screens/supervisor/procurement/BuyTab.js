import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { useSuggestions } from '../../../hooks/useProcurement';
import { NoProducts } from './NoProducts';
import { OrderEditor } from './OrderEditor';

export function BuyTab({ onOpenTab }) {
  const { t } = useTranslation();

  function nothingToBuy(hasLevels) {
    const { action, ...words } = t(`procurement.buy.${hasLevels ? 'nothing' : 'noLevels'}`, { returnObjects: true });
    const look = hasLevels ? { icon: 'checkmark-circle-outline', tone: 'success' } : { icon: 'options-outline' };
    return <EmptyState {...look} {...words} action={{ label: action, onPress: () => onOpenTab('stock') }} />;
  }

  return (
    <Loaded query={useSuggestions()}>
      {({ suppliers, hasLevels, currency }) => (
        <CardList
          rows={suppliers}
          keyOf={({ orderId }) => orderId}
          renderCard={(supplier) => (
            <OrderEditor id={supplier.orderId} supplier={supplier} lines={supplier.lines} currency={currency} />
          )}
          header={suppliers[0]?.lines.length === 0 && nothingToBuy(hasLevels)}
          empty={<NoProducts />}
          initialNumToRender={3}
          maxToRenderPerBatch={3}
        />
      )}
    </Loaded>
  );
}
