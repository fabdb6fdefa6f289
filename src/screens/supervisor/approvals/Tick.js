import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, space } from '../../../styles/theme';

/** An order's checkbox, as high as the row that it leads. */
export function Tick({ order, ticked, onTick, tabIndex }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      tabIndex={tabIndex}
      aria-checked={ticked}
      label={t('approvals.select.one', { outlet: order.outlet })}
      activeColor={colors.clear}
      onPress={() => onTick(order.id)}
      style={styles.tick}
    >
      <Icon name={ticked ? 'checkbox' : 'square-outline'} size={22} color={ticked ? 'accent' : 'outline'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: { padding: space.md, paddingLeft: space.lg },
});
