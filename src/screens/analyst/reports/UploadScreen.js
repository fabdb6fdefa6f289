import { useTranslation } from 'react-i18next';
import { REPORT_KINDS } from '../../../../domain/schemas/reports';
import { month } from '../../../../domain/schemas/common';
import { StepScreen } from '../../../components/import/StepScreen';
import { Loaded } from '../../../components/Loaded';
import { useDistributors } from '../../../hooks/useDistributors';
import { UploadForm } from './UploadForm';

export function UploadScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const wanted = {
    distributorId: params.distributorId,
    kind: REPORT_KINDS.includes(params.kind) ? params.kind : 'sales',
    month: month.safeParse(params.month).data,
  };
  return (
    <StepScreen step="file" title={t('reports.upload.title')} width="form">
      <Loaded query={useDistributors()}>
        {({ distributors }) => (
          <UploadForm senders={distributors.filter(({ kind }) => kind === 'file')} wanted={wanted} />
        )}
      </Loaded>
    </StepScreen>
  );
}
