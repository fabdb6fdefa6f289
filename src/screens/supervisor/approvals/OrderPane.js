import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { queueOf } from '../../../../domain/approvals';
import { Column } from '../../../components/Column';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { useApproval } from '../../../hooks/useApprovals';
import { useFocusWhen } from '../../../hooks/useFocusWhen';
import { space } from '../../../styles/theme';
import { DecisionButtons } from './DecisionButtons';
import { OrderDetails } from './OrderDetails';

/** The chosen order beside its queue. Its buttons stay in one place from order to order. */
export function OrderPane({ view, id, nextId, focused, onDone, onReject }) {
  const { t } = useTranslation();
  const scroller = useFocusWhen(focused);
  const query = useApproval(id);
  // Fetched ahead, so that it shows at once.
  useApproval(nextId);

  return (
    <Column grow role="region" aria-label={t('approvals.order')}>
      <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
        <Loaded query={query}>{(order) => <OrderDetails order={order} />}</Loaded>
      </ScrollView>
      {query.data && queueOf(query.data) === view && (
        <Row gap="md" style={styles.buttons}>
          <DecisionButtons order={query.data} onDone={onDone} onReject={onReject} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.xs },
  buttons: { paddingTop: space.md },
});
