import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { colors, size, space } from '../../../styles/theme';

/** A line from edge to edge of a Card that leads on, with badges as its children. With `wrap` they make way for the name. */
export function SummaryRow({ name, detail, wrap, onPress, children }) {
  return (
    <Touchable onPress={onPress} activeColor={colors.page} style={styles.row}>
      <Row grow wrap={wrap} justify="space-between">
        <NameWithDetail name={name} detail={detail} />
        <Row>{children}</Row>
      </Row>
      <Icon name="chevron-forward" size={18} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    marginHorizontal: -space.lg,
    marginVertical: -space.md / 2,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
