import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { RadioList } from '../../../components/RadioList';
import { formatDayRange } from '../../../utils/format';

export function OverlapCard({ preview: { overlap, duplicateOf }, value, onChange }) {
  const { t } = useTranslation();
  const { fromDay, toDay, publishedQty, replaceQty, addQty, splitMonths, reports } = overlap;
  const splitsTotal = splitMonths.length > 0;
  const option = (choice, after) => ({
    value: choice,
    label: t(`reports.overlap.${choice}`, { count: after }),
    detail: t(`reports.overlap.${choice}Detail`),
  });
  const add = option('add', addQty);
  const cannotReplace = {
    value: 'replace',
    disabled: true,
    ...t('reports.overlap.notInPart', { returnObjects: true }),
  };

  return (
    <Card
      title={t('reports.overlap.title')}
      note={t('reports.overlap.note', {
        range: formatDayRange(fromDay, toDay),
        count: reports.length,
        fileName: reports[0].fileName,
      })}
    >
      <RadioList
        label={t(splitsTotal ? 'reports.overlap.nowByMonth' : 'reports.overlap.now', { count: publishedQty })}
        options={[
          splitsTotal ? cannotReplace : option('replace', replaceQty),
          duplicateOf ? { ...add, disabled: true, detail: t('reports.overlap.neverTwice') } : add,
        ]}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
