import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatInstant, joinFacts } from '../../../utils/format';

export function OrderFacts({ order }) {
  const { t } = useTranslation();
  const event = (at, by) => at && joinFacts(by, formatInstant(at));
  const facts = [
    ['submitted', event(order.submittedAt, order.agent)],
    [order.state === 'rejected' ? 'rejected' : 'approved', event(order.decidedAt, order.decider)],
    ['delivered', event(order.deliveredAt)],
    ['notes', order.notes],
  ].filter(([, text]) => text);

  return (
    <Column gap="xs">
      {facts.map(([name, text]) => (
        <Row key={name} align="flex-start">
          <Text variant="small" color="secondary" style={styles.name}>
            {t(`approvals.facts.${name}`)}
          </Text>
          <Column grow>
            <Text variant="small">{text}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 72 },
});
