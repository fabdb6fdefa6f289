import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { groupBy } from '../../../../domain/lists';
import { Notice } from '../../../components/Notice';
import { formatMonth } from '../../../utils/format';

function owedMonths(t, history, list) {
  const owed = history.flatMap((entry) => entry[list].map((name) => ({ name, month: formatMonth(entry.month) })));
  return [...groupBy(owed, ({ name }) => name)].map(([name, entries]) =>
    t(`forecast.notices.${list}`, { name, months: entries.map(({ month }) => month).join(', ') }),
  );
}

/** Says where the history rests on estimates or stops short, and whose report would mend that. */
export function ReportingNotice({ history, partlyReportedMonth }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = [...owedMonths(t, history, 'estimatedFor'), ...owedMonths(t, history, 'missingFor')];
  if (partlyReportedMonth) {
    lines.push(t('forecast.notices.partlyReported', { month: formatMonth(partlyReportedMonth, 'long') }));
  }
  if (lines.length === 0) return null;

  const action = { label: t('forecast.notices.action'), onPress: () => navigation.navigate('Portal') };
  return <Notice tone="warning" message={lines.join('\n')} action={action} />;
}
