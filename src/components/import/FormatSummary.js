import { useTranslation } from 'react-i18next';
import { RowCard } from '../RowCard';
import { formatSummary } from './settingText';

/** How a file was read, as the way back from its preview to its columns. */
export function FormatSummary({ format, onPress }) {
  const { t } = useTranslation();
  const words = { title: t('reports.columnsAndFormat'), detail: formatSummary(t, format) };
  return <RowCard icon="options-outline" tone="neutral" {...words} onPress={onPress} />;
}
