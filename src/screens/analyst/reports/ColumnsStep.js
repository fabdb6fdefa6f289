import { REPORT_TABLES } from '../../../../domain/tables/reportTables';
import { ColumnsForm } from '../../../components/import/ColumnsForm';
import { useSetReportFormat } from '../../../hooks/useReports';
import { ReportFrame } from './ReportFrame';

export function ColumnsStep({ query, ...moves }) {
  const report = query.data;
  const { mutateAsync, isPending } = useSetReportFormat(report.id);
  return (
    <ColumnsForm
      table={REPORT_TABLES[report.kind]}
      reading={report}
      setFormat={mutateAsync}
      busy={isPending}
      {...moves}
    >
      {(fields, footer) => (
        <ReportFrame query={query} step="format" footer={footer}>
          {fields}
        </ReportFrame>
      )}
    </ColumnsForm>
  );
}
