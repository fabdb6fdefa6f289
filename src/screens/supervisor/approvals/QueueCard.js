import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, ruleAbove, space, surface } from '../../../styles/theme';
import { formatAge, formatMoney, joinFacts } from '../../../utils/format';
import { DecisionButtons } from './DecisionButtons';
import { DocumentButton } from './DocumentButton';
import { Tick } from './Tick';
import { WarningBadges } from './WarningBadges';
import { numberAndAgent } from './wording';

export const QueueCard = memo(function QueueCard({ order, currency, ticked, onTick, onOpen, onReject }) {
  const { t } = useTranslation();
  const more = order.lineCount - order.firstLines.length;

  return (
    <View role="group" aria-label={order.outlet} style={[styles.card, ticked && styles.ticked]}>
      <View style={styles.top}>
        <Tick {...{ order, ticked, onTick }} />
        <Touchable activeColor={colors.clear} onPress={() => onOpen(order.id)} style={styles.body}>
          <Row>
            <Column grow>
              <Text variant="row" lines={2}>
                {order.outlet}
              </Text>
              <Text variant="small" color="secondary">
                {joinFacts(numberAndAgent(order), formatAge(order.submittedAt))}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={18} color="outline" />
          </Row>
          <WarningBadges warnings={order.warnings} />
          <Column>
            {order.firstLines.map(({ qty, name, sku }, index) => (
              <Row key={index}>
                <Column grow>
                  <Text variant="small" lines={1}>
                    {t('approvals.card.line', { qty, name })}
                  </Text>
                </Column>
                <Text variant="caption" color="secondary" lines={1} style={styles.sku}>
                  {sku}
                </Text>
              </Row>
            ))}
            {more > 0 && (
              <Text variant="small" color="secondary">
                {t('approvals.card.more', { count: more })}
              </Text>
            )}
          </Column>
        </Touchable>
      </View>
      <Row wrap justify="flex-end" style={styles.footer}>
        <Text variant="row" style={styles.total}>
          {formatMoney(order.total, currency)}
        </Text>
        <Row>
          {Boolean(order.number) && <DocumentButton order={order} icon={null} />}
          <DecisionButtons small order={order} onReject={onReject} />
        </Row>
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  card: surface,
  ticked: { borderColor: colors.accent },
  top: { flexDirection: 'row', paddingTop: space.xs },
  body: { flex: 1, gap: space.sm, paddingRight: space.lg, paddingVertical: space.md },
  sku: { maxWidth: '40%' },
  footer: { ...ruleAbove, marginHorizontal: space.lg, paddingVertical: space.md },
  total: { flexGrow: 1 },
});
