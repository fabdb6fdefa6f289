import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { FormatChoices } from '../../../components/import/FormatChoices';
import { useSetReportFormat } from '../../../hooks/useReports';
import { errorText } from '../../../utils/errorText';
import { ReportFrame } from './ReportFrame';

const NO_FAULT_OF_THE_FILE = ['report_interrupted', 'server_fault', 'storage_full'];

export function FailedStep({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, problem, distributorId, kind, format, sheets } = query.data;
  const setFormat = useSetReportFormat(id);
  const action = NO_FAULT_OF_THE_FILE.includes(problem.code)
    ? { label: t('reports.readAgain'), busy: setFormat.isPending, onPress: () => setFormat.mutate({}) }
    : { label: t('reports.uploadAnother'), onPress: () => navigation.replace('Upload', { distributorId, kind }) };

  return (
    <ReportFrame query={query} width="form">
      <FormatChoices format={{ sheet: format.sheet }} sheets={sheets} onChange={setFormat.mutate} />
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('reports.failed')}
        message={errorText(t, problem)}
        action={action}
      />
    </ReportFrame>
  );
}
