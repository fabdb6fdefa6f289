import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import { Card } from '../Card';
import { Grid } from '../Grid';
import { Select } from '../Select';

/** The groups of a table's required fields from which `columns` has none. */
export const missingGroups = (table, columns) =>
  table.required.filter((group) => !group.some((field) => columns[field]));

/**
 * Which of a file's `headings` holds each field of `table`, shown with its first values so that a wrong match stands
 * out. `columns` maps fields to headings.
 */
export function ColumnChoices({ table, headings, columns, onChange }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const labelOf = (field) => t(`reports.importing.fields.${field}`);
  const options = [
    { value: null, label: t('reports.importing.columns.none') },
    ...headings.map(({ heading, samples }) => ({ value: heading, label: heading, detail: samples.join(' · ') })),
  ];
  const missing = missingGroups(table, columns);
  const needed = table.required.flat();

  function choose(field, heading) {
    const displaced = Object.keys(columns).filter((other) => columns[other] === heading);
    onChange({ ...columns, ...Object.fromEntries(displaced.map((other) => [other, null])), [field]: heading });
  }

  function choiceFor(field) {
    const value = columns[field] ?? null;
    const group = missing.find(([first]) => first === field);
    return (
      <Select
        key={field}
        label={labelOf(field)}
        options={options}
        value={value}
        hint={options.find((option) => option.value === value)?.detail}
        error={
          group &&
          t('reports.importing.columns.missing', { count: group.length, fields: group.map(labelOf).join(', ') })
        }
        onChange={(heading) => choose(field, heading)}
      />
    );
  }

  const parts = { main: needed, optional: Object.keys(table.fields).filter((field) => !needed.includes(field)) };
  return Object.entries(parts).map(([part, fields]) => (
    <Card key={part} title={t(`reports.importing.columns.${part}`)} note={t(`reports.importing.columns.${part}Note`)}>
      <Grid columns={isPhone ? 1 : 2}>{fields.map(choiceFor)}</Grid>
    </Card>
  ));
}
