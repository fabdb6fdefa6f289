import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, size, space, tones } from '../../../styles/theme';
import { formatMonth, formatMonthName } from '../../../utils/format';
import { MONTH_STATES, stateOfMonth } from './monthStates';

/** One month of one distributor, which starts an upload where a file can fill it. `named` shows the month's name. */
export function MonthCell({ distributor, month, named }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = stateOfMonth(distributor, month);
  const { icon, tone, takesUpload } = MONTH_STATES[state];
  const { color, tint } = tones[tone];
  const facts = { name: distributor.name, month: formatMonth(month, 'long'), state: t(`portal.months.${state}`) };
  const box = [styles.cell, named && styles.named, { backgroundColor: tint }];
  const face = (
    <>
      {named && (
        <Text variant="caption" color={color} lines={1} aria-hidden>
          {formatMonthName(month)}
        </Text>
      )}
      <Icon name={icon} size={18} color={color} />
    </>
  );

  if (!takesUpload || distributor.kind !== 'file') {
    return (
      <View accessible role="img" aria-label={t('portal.months.cell', facts)} style={box}>
        {face}
      </View>
    );
  }
  return (
    <Touchable
      label={t('portal.months.uploadCell', facts)}
      onPress={() => navigation.navigate('Upload', { distributorId: distributor.id, month })}
      activeColor={colors.accentTint}
      style={[box, tone !== 'neutral' && [styles.owed, { borderColor: colors[color] }]]}
    >
      {face}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: radius.input,
    justifyContent: 'center',
    minHeight: size.touch,
  },
  named: { flex: 1, gap: 2, paddingVertical: space.xs + 2 },
  owed: { borderStyle: 'dashed', borderWidth: 1 },
});
