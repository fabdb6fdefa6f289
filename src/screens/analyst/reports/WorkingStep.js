import { useTranslation } from 'react-i18next';
import { ImportProgress } from '../../../components/import/ImportProgress';
import { ReportFrame } from './ReportFrame';

export function WorkingStep({ query }) {
  const { t } = useTranslation();
  const { state, progress } = query.data;
  return (
    <ReportFrame query={query} width="form">
      <ImportProgress
        icon={state === 'reading' ? 'document-text-outline' : 'layers-outline'}
        title={t(`reports.working.${state}.title`)}
        message={t(`reports.working.${state}.message`)}
        value={progress ?? 0}
      />
    </ReportFrame>
  );
}
