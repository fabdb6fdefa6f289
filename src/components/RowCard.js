import { StyleSheet, View } from 'react-native';
import { colors, radius, ruleAbove, space, surface } from '../styles/theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One item of a list. `badge` and `children` are part of what is pressed; buttons go in `action` (beside it) or
 * `footer` (under a rule), since one control cannot hold another. A long title is cut short only where a press leads on.
 */
export function RowCard({ icon, tone, leading, title, detail, badge, action, footer, onPress, children }) {
  const content = (
    <>
      <Row gap="md">
        {icon ? <IconDisc name={icon} tone={tone} size={40} /> : leading}
        <Column grow>
          <Text variant="row" lines={onPress ? 2 : undefined}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="small" color="secondary">
              {detail}
            </Text>
          )}
        </Column>
        {badge}
        {onPress && !action && <Icon name="chevron-forward" size={18} color="outline" />}
      </Row>
      {children}
    </>
  );

  return (
    <View style={styles.card}>
      <View style={styles.line}>
        {onPress ? (
          <Touchable onPress={onPress} activeColor={colors.page} style={styles.body}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.body}>{content}</View>
        )}
        {action && <Row style={styles.action}>{action}</Row>}
      </View>
      {footer && <Row style={styles.footer}>{footer}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: surface,
  line: { flexDirection: 'row' },
  body: { borderRadius: radius.card, flex: 1, gap: space.md, justifyContent: 'center', padding: space.lg },
  action: { paddingRight: space.md },
  footer: { ...ruleAbove, marginHorizontal: space.lg, paddingVertical: space.md },
});
