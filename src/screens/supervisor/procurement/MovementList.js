import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DataTable } from '../../../components/DataTable';
import { NameLink } from '../../../components/NameLink';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { purchaseName } from '../../../components/purchase/purchaseName';
import { formatInstant, formatNumber } from '../../../utils/format';
import { MovementCard } from './MovementCard';
import { StockChange } from './StockChange';
import { supplierNameOf } from './supplierName';

/** A product's movements, each leading to the order behind it. Props are DataTable's. */
export function MovementList(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const column = (key, render, more) => ({ key, title: t(`procurement.movements.${key}`), render, ...more });
  const kindOf = ({ kind }) => t(`procurement.movements.kinds.${kind}`);
  const causeOf = ({ outlet, purchaseNumber: number, supplierName }) =>
    number ? `${purchaseName(t, { number })} · ${supplierNameOf(t, { supplierName })}` : outlet;

  function openerOf({ purchaseId, orderId }) {
    if (purchaseId) return () => navigation.navigate('PurchaseOrder', { id: purchaseId });
    return orderId && (() => navigation.navigate('Approval', { id: orderId }));
  }

  function renderCause(movement) {
    const open = openerOf(movement);
    const name = kindOf(movement);
    return open ? (
      <NameLink dense name={name} detail={causeOf(movement)} onPress={open} />
    ) : (
      <NameWithDetail name={name} />
    );
  }

  const renderCard = (movement) => (
    <MovementCard
      movement={movement}
      title={kindOf(movement)}
      detail={causeOf(movement) ?? movement.by}
      onPress={openerOf(movement)}
    />
  );

  const columns = [
    column('what', renderCause, { flex: 2.6 }),
    column('when', ({ at }) => formatInstant(at), { flex: 1.7 }),
    column('by', ({ by }) => by, { flex: 1.3 }),
    column('change', ({ qty }) => <StockChange qty={qty} />, { numeric: true }),
    column('balance', ({ balance }) => formatNumber(balance), { numeric: true }),
  ];
  return <DataTable label={t('procurement.movements.label')} columns={columns} renderCard={renderCard} {...props} />;
}
