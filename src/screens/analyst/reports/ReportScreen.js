import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { month } from '../../../../domain/schemas/common';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useReport } from '../../../hooks/useReports';
import { ColumnsStep } from './ColumnsStep';
import { FailedStep } from './FailedStep';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';
import { WorkingStep } from './WorkingStep';

/** One upload, at whichever step it has reached. */
export function ReportScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useReport(params.id);
  // Null until the user has confirmed the columns or asked to see them.
  const [atColumns, setAtColumns] = useState(null);
  const report = query.data;
  const columns = <ColumnsStep query={query} onStay={() => setAtColumns(true)} onDone={() => setAtColumns(false)} />;

  switch (report?.state) {
    case 'reading':
    case 'publishing':
      return <WorkingStep query={query} />;
    case 'needsInput':
      return report.question.setting === 'columns' ? columns : <QuestionStep query={query} />;
    case 'ready':
      if (atColumns ?? !report.remembered) return columns;
      return (
        <PreviewStep query={query} month={month.safeParse(params.month).data} onColumns={() => setAtColumns(true)} />
      );
    case 'failed':
      return <FailedStep query={query} />;
    case 'published':
    case 'undone':
      return <ResultStep query={query} />;
    default:
      return (
        <Screen back title={t('reports.title')} width="reading">
          <Loaded query={query}>{() => null}</Loaded>
        </Screen>
      );
  }
}
