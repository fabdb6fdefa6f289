import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, ruleAbove, space } from '../../../styles/theme';

/** One past visit or order, in a card. `words` are what the agent wrote about it. */
export function HistoryLine({ title, detail, words, badge, onPress }) {
  const content = (
    <>
      <Row>
        <Column grow>
          <NameWithDetail name={title} detail={detail} />
        </Column>
        {badge}
        {onPress && <Icon name="chevron-forward" size={18} color="outline" />}
      </Row>
      {Boolean(words) && <Text variant="small">{words}</Text>}
    </>
  );

  if (!onPress) return <View style={styles.line}>{content}</View>;
  return (
    <Touchable onPress={onPress} activeColor={colors.page} style={styles.line}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    ...ruleAbove,
    gap: space.xs,
    marginBottom: -space.md,
    marginHorizontal: -space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
