import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Loaded } from '../../../components/Loaded';
import { purchaseName } from '../../../components/purchase/purchaseName';
import { Screen } from '../../../components/Screen';
import { useFeedback } from '../../../context/FeedbackContext';
import { useDeletePurchase, usePurchase, usePurchaseDocument } from '../../../hooks/useProcurement';
import { DraftOrder } from './DraftOrder';
import { OpenOrderActions } from './OpenOrderActions';
import { SentOrder } from './SentOrder';

export function PurchaseOrderScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { id } = route.params;
  const query = usePurchase(id);
  const pdf = usePurchaseDocument(id);
  const deletion = useDeletePurchase(id);
  const order = query.data;
  const isDraft = order?.state === 'draft';
  const sharing = { busy: pdf.isPending, onPress: pdf.mutate };
  const untitled = t(isDraft ? 'procurement.order.draft' : 'procurement.order.title');

  async function deleteDraft() {
    const question = {
      ...t('procurement.order.deleting', { returnObjects: true }),
      icon: 'trash-outline',
      tone: 'danger',
    };
    if (await confirm(question)) deletion.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  const actions = isDraft ? (
    <IconButton
      icon="trash-outline"
      label={t('procurement.order.delete')}
      busy={deletion.isPending}
      onPress={deleteDraft}
    />
  ) : (
    order?.number && (
      <Button small variant="secondary" icon="document-text-outline" label={t('procurement.order.pdf')} {...sharing} />
    )
  );

  return (
    <Screen
      back
      title={order?.number ? purchaseName(t, order) : untitled}
      width={isDraft ? 'page' : 'reading'}
      actions={actions}
      footer={order?.state === 'sent' && <OpenOrderActions order={order} onStale={query.refetch} />}
    >
      <Loaded query={query}>
        {() => (isDraft ? <DraftOrder order={order} /> : <SentOrder order={order} sharing={sharing} />)}
      </Loaded>
    </Screen>
  );
}
