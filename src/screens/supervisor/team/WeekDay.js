import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius } from '../../../styles/theme';
import { formatDayName, formatWeekday, NO_VALUE } from '../../../utils/format';

export function WeekDay({ day: { date, planned, done }, today, chosen, ...props }) {
  const { t } = useTranslation();
  const hasProgress = planned > 0 && date <= today;
  const spoken = hasProgress ? t('team.progress', { done, count: planned }) : t('team.stops', { count: planned });
  const quiet = chosen ? 'onAccent' : 'onQuiet';

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={`${formatWeekday(date)}: ${spoken}`}
      activeColor={chosen ? colors.accentPressed : colors.quiet}
      style={[styles.day, date === today && styles.today, chosen && styles.chosen]}
      {...props}
    >
      <Text variant="caption" color={quiet} lines={1}>
        {formatDayName(date)}
      </Text>
      <Text variant="row" color={chosen ? 'onAccent' : 'text'}>
        {Number(date.slice(8))}
      </Text>
      <Text variant="caption" color={quiet} lines={1}>
        {hasProgress ? t('team.week.count', { done, planned }) : planned || NO_VALUE}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', borderRadius: radius.input, flex: 1, paddingVertical: 6 },
  today: { backgroundColor: colors.accentTint },
  chosen: { backgroundColor: colors.accent },
});
