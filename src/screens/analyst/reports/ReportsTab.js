import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_KINDS, reportFilter } from '../../../../domain/schemas/reports';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Select } from '../../../components/Select';
import { useDistributors } from '../../../hooks/useDistributors';
import { useReports } from '../../../hooks/useReports';
import { useViewParams } from '../../../hooks/useViewParams';
import { ReportTable } from './ReportTable';

const PAGE = 200;
const LONGEST_HISTORY = reportFilter.shape.limit.unwrap().maxValue;

export function ReportsTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ distributorId, kind }, setParams] = useViewParams();
  const [limit, setLimit] = useState();
  const history = useReports({ distributorId, kind, limit });
  const senders = useDistributors().data?.distributors.filter((one) => one.kind === 'file') ?? [];
  const filtered = Boolean(distributorId || kind);

  const filters = (
    <ChipRow>
      <Select
        chip
        label={t('portal.distributor')}
        options={[
          { label: t('reports.list.allDistributors') },
          ...senders.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={distributorId}
        onChange={(value) => setParams({ distributorId: value })}
      />
      <Select
        chip
        label={t('reports.upload.kind')}
        options={[
          { label: t('reports.list.allKinds') },
          ...REPORT_KINDS.map((value) => ({ value, label: t(`reports.kinds.${value}`) })),
        ]}
        value={kind}
        onChange={(value) => setParams({ kind: value })}
      />
    </ChipRow>
  );
  const { action, ...lead } = t(filtered ? 'reports.noneLikeThis' : 'reports.empty', { returnObjects: true });
  const empty = (
    <EmptyState
      icon="document-text-outline"
      {...lead}
      action={{ label: action, onPress: () => navigation.navigate('Upload', { distributorId, kind }) }}
    />
  );

  return (
    <>
      {(filtered || history.data?.total !== 0) && filters}
      <Loaded query={history}>
        {({ reports, total }) => (
          <ReportTable
            reports={reports}
            empty={empty}
            onEndReached={() => reports.length < total && setLimit(Math.min(LONGEST_HISTORY, reports.length + PAGE))}
          />
        )}
      </Loaded>
    </>
  );
}
