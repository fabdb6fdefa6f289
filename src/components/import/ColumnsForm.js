import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChoices, missingGroups } from './ColumnChoices';
import { FormatChoices } from './FormatChoices';
import { StepFooter } from './StepFooter';

/**
 * The step at which a file's columns and format are confirmed. `reading` has the reader's findings and question, and
 * `setFormat(changes)` resolves once the file is being read that way. `children(fields, footer)` frames it.
 */
export function ColumnsForm({ table, reading, setFormat, busy, onStay, onDone, children }) {
  const { t } = useTranslation();
  const [changes, setChanges] = useState(reading.question ? { columns: reading.format.columns } : null);
  const format = { ...reading.format, ...changes };

  function change(setting) {
    // Another sheet or encoding has other headings, so the file is read again before the user goes on.
    if (setting.sheet || setting.encoding) {
      onStay();
      setFormat(setting).then(() => setChanges(null), onStay);
    } else {
      setChanges({ ...changes, ...setting });
    }
  }
  // A failure has been shown, and leaves the choices as they are.
  const confirm = () => (changes ? setFormat(changes).then(onDone, onStay) : onDone());

  return children(
    <ColumnChoices
      table={table}
      headings={reading.headings}
      columns={format.columns}
      onChange={(columns) => change({ columns })}
    >
      <FormatChoices format={format} sheets={reading.sheets} onChange={change} />
    </ColumnChoices>,
    <StepFooter
      label={t('reports.confirmColumns')}
      blocker={missingGroups(table, format.columns).length > 0 && t('reports.blockers.columns')}
      busy={busy}
      onPress={confirm}
    />,
  );
}
