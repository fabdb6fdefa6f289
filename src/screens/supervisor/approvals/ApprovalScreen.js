import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useApproval } from '../../../hooks/useApprovals';
import { DecisionButtons, hasNextStep } from './DecisionButtons';
import { OrderDetails } from './OrderDetails';

/** One order. Opened from a `queue`, it goes on to the next once it is decided, and back after the last. */
export function ApprovalScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, queue, agentId } = route.params;
  const query = useApproval(id, agentId);
  const order = query.data;
  const nextId = queue && order?.nextId;
  // Fetched ahead, so that it shows at once.
  useApproval(nextId, agentId);

  function goOn() {
    if (nextId) navigation.setParams({ id: nextId });
    else if (queue) navigation.goBack();
  }

  const footer = order && hasNextStep(order) && (
    <Row gap="md">
      <DecisionButtons order={order} onDone={goOn} />
    </Row>
  );
  return (
    <Screen
      key={id}
      back
      width="reading"
      title={t('approvals.order')}
      actions={Boolean(nextId) && <Button small variant="quiet" label={t('approvals.actions.next')} onPress={goOn} />}
      footer={footer}
    >
      <Loaded query={query}>{() => <OrderDetails order={order} />}</Loaded>
    </Screen>
  );
}
