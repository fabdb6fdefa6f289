import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFocusWhen } from '../../../hooks/useFocusWhen';
import { colors, ruleBelow, space } from '../../../styles/theme';
import { formatAge, formatMoney } from '../../../utils/format';
import { Tick } from './Tick';
import { WarningBadges } from './WarningBadges';
import { numberAndAgent } from './wording';

export const QueueRow = memo(function QueueRow({ order, currency, chosen, focused, ticked, onTick, onOpen }) {
  const body = useFocusWhen(focused);
  const tabIndex = chosen ? 0 : -1;

  return (
    <View style={[styles.row, chosen && styles.chosen]}>
      <Tick {...{ order, ticked, onTick, tabIndex }} />
      <Touchable
        ref={body}
        tabIndex={tabIndex}
        aria-current={chosen}
        activeColor={colors.clear}
        onPress={() => onOpen(order.id)}
        style={styles.body}
      >
        <Row gap="md">
          <Column grow>
            <Text variant="row" lines={1}>
              {order.outlet}
            </Text>
          </Column>
          <Text variant="label">{formatMoney(order.total, currency)}</Text>
        </Row>
        <Row gap="md">
          <Column grow>
            <Text variant="small" color="onQuiet" lines={1}>
              {numberAndAgent(order)}
            </Text>
          </Column>
          <Text variant="caption" color="onQuiet">
            {formatAge(order.submittedAt)}
          </Text>
        </Row>
        <WarningBadges warnings={order.warnings} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { ...ruleBelow, flexDirection: 'row' },
  chosen: { backgroundColor: colors.accentTint, boxShadow: `inset 3px 0 0 ${colors.accent}` },
  body: { flex: 1, gap: space.xs, paddingRight: space.lg, paddingVertical: space.md },
});
