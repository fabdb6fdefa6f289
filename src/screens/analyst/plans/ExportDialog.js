import { useTranslation } from 'react-i18next';
import { GridExportDialog } from '../../../components/cells/GridExportDialog';
import { usePlanExport } from '../../../hooks/usePlans';
import { formatPeriod } from '../../../utils/format';

export function ExportDialog({ view: { page, measure }, editor, onClose }) {
  const { t } = useTranslation();
  const download = usePlanExport(page);
  const { from, to, isPast } = page;
  const message = isPast ? t('plans.export.past', { period: formatPeriod(from, to) }) : t('plans.export.coming');

  return (
    <GridExportDialog
      title={t('plans.export.title')}
      params={{ measure, from, to }}
      {...{ message, editor, download, onClose }}
    />
  );
}
