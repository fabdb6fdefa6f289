import { AskAdmin } from '../../../components/AskAdmin';
import { useCompanyAction } from '../useCompanyAction';

export function NoProducts() {
  const meanwhile = useCompanyAction();
  return (
    <AskAdmin
      icon="cube-outline"
      texts="procurement.noProducts"
      landOn="/settings/products/new"
      otherwise={meanwhile}
    />
  );
}
