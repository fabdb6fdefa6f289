import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Touchable } from '../../../components/Touchable';
import { colors, size, space } from '../../../styles/theme';

/** A line from edge to edge of a Card that leads on, with badges as its children. */
export function SummaryRow({ name, detail, onPress, children }) {
  return (
    <Touchable onPress={onPress} activeColor={colors.page} style={styles.row}>
      <Column grow>
        <NameWithDetail name={name} detail={detail} />
      </Column>
      {children}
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
  },
});
