import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';

/** Names the first quantity that cannot be used, since its line may be out of sight. */
export function EntryProblem({ entry: { product, problem } }) {
  const { t } = useTranslation();
  const reason = t(`inputs.${problem.code}`, { replace: problem.details });
  return <Notice tone="danger" message={t('procurement.editor.problem', { sku: product.sku, problem: reason })} />;
}
