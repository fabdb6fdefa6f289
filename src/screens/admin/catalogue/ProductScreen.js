import { LinkedProductForm } from './LinkedProductForm';
import { ProductForm } from './ProductForm';
import { RecordScreen } from './RecordScreen';

export const ProductScreen = () => (
  <RecordScreen list="products">
    {(loaded) => (loaded.record?.linked ? <LinkedProductForm {...loaded} /> : <ProductForm {...loaded} />)}
  </RecordScreen>
);
