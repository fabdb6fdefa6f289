import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, pill } from '../styles/theme';
import { formatPeriod } from '../utils/format';
import { Icon } from './Icon';
import { PeriodSheet } from './PeriodSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A filter pill for a run of months, which gives `onChange({from, to})`. It offers the months from `firstMonth` to
 * `latestMonth`, and presets that end with the latter.
 */
export function PeriodSelect({ from, to, firstMonth, latestMonth, onChange }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = formatPeriod(from, to);

  return (
    <>
      <Touchable
        label={t('choice.named', { label: t('period.label'), value: shown })}
        onPress={() => setOpen(true)}
        activeColor={colors.hairline}
        style={styles.chip}
      >
        <Icon name="calendar-outline" size={16} color="text" />
        <Text aria-hidden variant="label" lines={1}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={16} color="onQuiet" />
      </Touchable>
      {open && (
        <PeriodSheet
          {...{ from, to, onChange }}
          firstMonth={firstMonth ?? from}
          latestMonth={latestMonth ?? to}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: pill,
});
