import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { formatDay, formatNumber } from '../../utils/format';
import { Column } from '../Column';
import { Lead } from '../Lead';
import { RowCard } from '../RowCard';
import { settingText } from './settingText';

const ICONS = {
  encoding: 'language-outline',
  sheet: 'albums-outline',
  dateOrder: 'calendar-outline',
  decimal: 'calculator-outline',
  unit: 'cube-outline',
  measures: 'cube-outline',
};

// A thousands mark in the answer would be as ambiguous as the question.
const READINGS = {
  dateOrder: formatDay,
  decimal: (number) => (Number.isInteger(number) ? String(number) : formatNumber(number, 3)),
};

/** One question of the table reader, other than which columns. `onAnswer` gets a part of a format. */
export function ImportQuestion({ question: { setting, choices, details }, onAnswer }) {
  const { t } = useTranslation();
  const failed = setting === 'encoding' ? details.encoding : null;
  const replace = {
    ...details,
    encoding: failed && settingText(t, setting, failed),
    samples: details?.samples?.join(' · '),
  };
  const wording = { replace, context: details?.value === '' ? 'empty' : undefined };
  const answer = (choice) => onAnswer({ [setting]: setting === 'measures' ? { [details.value]: choice } : choice });
  const readingOf = (choice) => details?.readings?.[choice];
  const isUnread = (choice) => readingOf(choice) === undefined;
  const offered = choices.filter((choice) => choice !== failed).sort((a, b) => isUnread(a) - isUnread(b));

  return (
    <Column gap="gutter" style={styles.question}>
      <Lead
        icon={ICONS[setting]}
        title={t(`importing.questions.${setting}.title`, wording)}
        message={t(`importing.questions.${setting}.message`, wording)}
      />
      <Column gap="sm">
        {offered.map((choice) => {
          const name = settingText(t, setting, choice);
          const read = readingOf(choice);
          const [title, detail] = READINGS[setting] ? [READINGS[setting](read), name] : [name, read];
          return <RowCard key={choice} title={title} detail={detail} onPress={() => answer(choice)} />;
        })}
        {setting === 'unit' && (
          <RowCard title={t('importing.questions.unit.neither')} onPress={() => onAnswer({ columns: { qty: null } })} />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { paddingTop: space.md },
});
