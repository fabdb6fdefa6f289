import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, pill } from '../styles/theme';
import { formatPeriod } from '../utils/format';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The pill that names a run of months and opens a PeriodSheet. */
export function PeriodChip({ from, to, onPress }) {
  const { t } = useTranslation();
  const shown = formatPeriod(from, to);

  return (
    <Touchable
      label={t('choice.named', { label: t('period.label'), value: shown })}
      onPress={onPress}
      activeColor={colors.hairline}
      style={styles.chip}
    >
      <Icon name="calendar-outline" size={16} color="text" />
      <Text aria-hidden variant="label" lines={1}>
        {shown}
      </Text>
      <Icon name="chevron-down" size={16} color="onQuiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: pill,
});
