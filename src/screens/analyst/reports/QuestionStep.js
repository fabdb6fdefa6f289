import { ImportQuestion } from '../../../components/import/ImportQuestion';
import { useSetReportFormat } from '../../../hooks/useReports';
import { ReportFrame } from './ReportFrame';

export function QuestionStep({ query }) {
  const { id, question } = query.data;
  const setFormat = useSetReportFormat(id);
  return (
    <ReportFrame query={query} step="format" width="form">
      <ImportQuestion question={question} onAnswer={(answer) => !setFormat.isPending && setFormat.mutate(answer)} />
    </ReportFrame>
  );
}
