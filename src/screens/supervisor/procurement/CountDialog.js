import { useTranslation } from 'react-i18next';
import { countedQty } from '../../../../domain/schemas/stock';
import { FormDialog } from '../../../components/FormDialog';
import { NumberField } from '../../../components/NumberField';
import { useFeedback } from '../../../context/FeedbackContext';
import { useCount } from '../../../hooks/useProcurement';
import { formatNumber } from '../../../utils/format';

export function CountDialog({ product: { productId, name, sku, qty }, onClose }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const hint = t('procurement.count.hint', { qty: formatNumber(qty) });

  return (
    <FormDialog
      icon="clipboard-outline"
      title={t('procurement.count.title')}
      message={`${name}\n${sku}`}
      schema={countedQty}
      values={{ qty: null }}
      fields={[{ name: 'qty', as: NumberField, label: t('procurement.count.qty'), hint }]}
      write={useCount(productId)}
      submitLabel={t('procurement.count.submit')}
      onSaved={() => toast(t('procurement.count.done'))}
      onClose={onClose}
    />
  );
}
