import { indexBy } from '../../../../domain/lists';
import { Loaded } from '../../../components/Loaded';
import { useStock } from '../../../hooks/useProcurement';
import { OrderEditor } from './OrderEditor';

export function DraftOrder({ order }) {
  function renderEditor({ products }) {
    const stock = indexBy(products, ({ productId }) => productId);
    const lines = order.lines.map((line) => ({ ...line, ...stock.get(line.productId), draftQty: line.qty }));
    return <OrderEditor isDraft id={order.id} supplier={order} lines={lines} currency={order.currency} />;
  }
  return <Loaded query={useStock()}>{renderEditor}</Loaded>;
}
