import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays, monthOf } from '../../../../domain/calendar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { useRadioKeys } from '../../../hooks/useRadioKeys';
import { space } from '../../../styles/theme';
import { formatMonth } from '../../../utils/format';
import { WeekDay } from './WeekDay';

/** Chooses a day. Each day of the week in view shows its visits done and planned. */
export function WeekStrip({ date, today, days, onChange, onOpenCalendar }) {
  const { t } = useTranslation();
  const keysOf = useRadioKeys(days, (day) => day.date === date);

  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Row grow>
          <Button
            small
            variant="plain"
            icon="calendar-outline"
            label={formatMonth(monthOf(date))}
            aria-label={t('choice.named', { label: t('team.week.choose'), value: formatMonth(monthOf(date)) })}
            onPress={onOpenCalendar}
          />
        </Row>
        {date !== today && (
          <Button small variant="quiet" label={t('team.week.today')} onPress={() => onChange(today)} />
        )}
        <IconButton icon="chevron-back" label={t('team.week.previous')} onPress={() => onChange(addDays(date, -7))} />
        <IconButton icon="chevron-forward" label={t('team.week.next')} onPress={() => onChange(addDays(date, 7))} />
      </Row>
      <View role="radiogroup" aria-label={t('team.week.label')} style={styles.days}>
        {days.map((day, index) => (
          <WeekDay
            key={day.date}
            day={day}
            today={today}
            chosen={day.date === date}
            onPress={() => onChange(day.date)}
            {...keysOf(index)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.sm, paddingTop: space.xs },
  days: { flexDirection: 'row', gap: 2 },
});
