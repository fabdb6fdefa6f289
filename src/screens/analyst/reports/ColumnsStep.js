import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_TABLES } from '../../../../domain/tables/reportTables';
import { ColumnChoices, missingGroups } from '../../../components/import/ColumnChoices';
import { FormatChoices } from '../../../components/import/FormatChoices';
import { StepFooter } from '../../../components/import/StepFooter';
import { useSetReportFormat } from '../../../hooks/useReports';
import { ReportFrame } from './ReportFrame';

export function ColumnsStep({ query, onStay, onDone }) {
  const { t } = useTranslation();
  const report = query.data;
  const setFormat = useSetReportFormat(report.id);
  const [changes, setChanges] = useState(report.question ? { columns: report.format.columns } : null);
  const format = { ...report.format, ...changes };
  const table = REPORT_TABLES[report.kind];

  function change(setting) {
    // Another sheet or encoding has other headings, so the file is read again before the user goes on.
    if (setting.sheet || setting.encoding) {
      onStay();
      setFormat.mutate(setting);
    } else {
      setChanges({ ...changes, ...setting });
    }
  }
  // A failure has been shown, and leaves the choices as they are.
  const confirm = () => (changes ? setFormat.mutateAsync(changes).then(onDone, onStay) : onDone());

  return (
    <ReportFrame
      query={query}
      step="format"
      footer={
        <StepFooter
          label={t('reports.confirmColumns')}
          blocker={missingGroups(table, format.columns).length > 0 && t('reports.blockers.columns')}
          busy={setFormat.isPending}
          onPress={confirm}
        />
      }
    >
      <ColumnChoices
        table={table}
        headings={report.headings}
        columns={format.columns}
        onChange={(columns) => change({ columns })}
      >
        <FormatChoices format={format} sheets={report.sheets} onChange={change} />
      </ColumnChoices>
    </ReportFrame>
  );
}
