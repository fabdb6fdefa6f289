import { useState } from 'react';
import { ColumnsForm } from '../../components/import/ColumnsForm';
import { ImportQuestion } from '../../components/import/ImportQuestion';
import { useImport } from '../../hooks/useImport';
import { FileStep } from './FileStep';
import { ImportFrame } from './ImportFrame';
import { PreviewStep } from './PreviewStep';

/** Takes the param `kind`, and leads a file through its columns and a preview to its import. */
export function ImportScreen({ route }) {
  const flow = useImport(route.params.kind);
  const { reading, reread } = flow;
  // By upload: unset until the user has confirmed its columns or asked to see them.
  const [atColumns, setAtColumns] = useState({});
  if (!reading || reading.problem) return <FileStep flow={flow} />;

  const { id, question, hasOwnHeadings } = reading;
  const showColumns = () => setAtColumns({ [id]: true });
  if (question && question.setting !== 'columns') {
    return (
      <ImportFrame key={question.message} flow={flow} step="format" width="form">
        <ImportQuestion question={question} onAnswer={(format) => !reread.isPending && reread.mutate({ format })} />
      </ImportFrame>
    );
  }
  if (!question && !(atColumns[id] ?? !hasOwnHeadings)) return <PreviewStep flow={flow} onColumns={showColumns} />;
  return (
    <ColumnsForm
      table={reading.table}
      reading={reading}
      setFormat={(format) => reread.mutateAsync({ format })}
      busy={reread.isPending}
      onStay={showColumns}
      onDone={() => setAtColumns({ [id]: false })}
    >
      {(fields, footer) => (
        <ImportFrame flow={flow} step="format" footer={footer}>
          {fields}
        </ImportFrame>
      )}
    </ColumnsForm>
  );
}
