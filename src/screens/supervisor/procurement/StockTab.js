import { Loaded } from '../../../components/Loaded';
import { useStock } from '../../../hooks/useProcurement';
import { NoProducts } from './NoProducts';
import { StockBoard } from './StockBoard';

export function StockTab({ editor }) {
  return (
    <Loaded query={useStock()}>
      {({ products }) => (products.length > 0 ? <StockBoard products={products} editor={editor} /> : <NoProducts />)}
    </Loaded>
  );
}
