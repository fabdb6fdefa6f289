import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queueOf } from '../../../../domain/approvals';
import { Button } from '../../../components/Button';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useApproval } from '../../../hooks/useApprovals';
import { DecisionButtons } from './DecisionButtons';
import { OrderDetails } from './OrderDetails';
import { RejectDialog } from './RejectDialog';

/** One order. Opened from a `queue`, it goes on to the next once it is decided, and back after the last. */
export function ApprovalScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, queue, agentId } = route.params;
  const [rejecting, setRejecting] = useState(null);
  const query = useApproval(id, agentId);
  const order = query.data;
  // If someone else has approved it meanwhile, "Mark delivered" must not stand where "Approve" is expected.
  const hasNextStep = order && (queue ? queueOf(order) === queue : Boolean(queueOf(order)));
  const nextId = queue && hasNextStep && order.nextId;
  // Fetched ahead, so that it shows at once.
  useApproval(nextId, agentId);

  function goOn() {
    if (nextId) navigation.setParams({ id: nextId });
    else if (queue) navigation.goBack();
  }

  const footer = hasNextStep && (
    <Row gap="md">
      <DecisionButtons order={order} onDone={goOn} onReject={setRejecting} />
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
      {rejecting && <RejectDialog {...rejecting} onClose={() => setRejecting(null)} />}
    </Screen>
  );
}
