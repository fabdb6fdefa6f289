import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { space } from '../../styles/theme';
import { Card } from '../Card';
import { Grid } from '../Grid';
import { Select } from '../Select';

/** The groups of a table's required fields from which `columns` has none. */
export const missingGroups = (table, columns) =>
  table.required.filter((group) => !group.some((field) => columns[field]));

/**
 * Which of a file's `headings` holds each field of `table`, shown with its first values so that a wrong match stands
 * out. `columns` maps fields to headings. `children` stand between the main fields and the others.
 */
export function ColumnChoices({ table, headings, columns, onChange, children }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const labelOf = (field) => t(`importing.fields.${field}`);
  const options = [
    { value: null, label: t('importing.columns.none') },
    ...headings.map(({ heading, samples }) => ({ value: heading, label: heading, detail: samples.join(' · ') })),
  ];
  const missing = missingGroups(table, columns);
  // Settled once, so that no field jumps to the other card while the user is choosing.
  const [main] = useState(
    () => table.main ?? table.required.flat().filter((field) => columns[field] || missing.flat().includes(field)),
  );
  const others = Object.keys(table.fields).filter((field) => !main.includes(field));

  function choose(field, heading) {
    const displaced = Object.keys(columns).filter((other) => columns[other] === heading);
    onChange({ ...columns, ...Object.fromEntries(displaced.map((other) => [other, null])), [field]: heading });
  }

  function choiceFor(field) {
    const value = columns[field] ?? null;
    const group = missing.find(([first]) => first === field);
    return (
      <View key={field} style={styles.choice}>
        <Select
          label={labelOf(field)}
          options={options}
          value={value}
          hint={options.find((option) => option.value === value)?.detail}
          error={
            group && t('importing.columns.missing', { count: group.length, fields: group.map(labelOf).join(', ') })
          }
          onChange={(heading) => choose(field, heading)}
        />
      </View>
    );
  }

  const card = (part, fields) => (
    <Card title={t(`importing.columns.${part}`)} note={t(`importing.columns.${part}Note`)}>
      <Grid columns={isPhone ? 1 : 2}>{fields.map(choiceFor)}</Grid>
    </Card>
  );
  return (
    <>
      {card('main', main)}
      {children}
      {others.length > 0 && card('optional', others)}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { paddingBottom: space.sm },
});
