import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { errorText } from '../../../utils/errorText';
import { ReportFrame } from './ReportFrame';

export function FailedStep({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { problem, distributorId, kind } = query.data;
  return (
    <ReportFrame query={query} width="form">
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('reports.failed')}
        message={errorText(t, problem)}
        action={{
          label: t('reports.uploadAnother'),
          onPress: () => navigation.replace('Upload', { distributorId, kind }),
        }}
      />
    </ReportFrame>
  );
}
