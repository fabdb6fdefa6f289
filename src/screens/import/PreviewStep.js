import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../components/Grid';
import { BadRows } from '../../components/import/BadRows';
import { FormatSummary } from '../../components/import/FormatSummary';
import { StepFooter } from '../../components/import/StepFooter';
import { TotalsNotice } from '../../components/import/TotalsNotice';
import { Notice } from '../../components/Notice';
import { StatCard } from '../../components/StatCard';
import { useFeedback } from '../../context/FeedbackContext';
import { useLayout } from '../../hooks/useLayout';
import { formatNumber } from '../../utils/format';
import { DistributorChoice } from './DistributorChoice';
import { EntryList } from './EntryList';
import { ImportFrame } from './ImportFrame';

const COUNTS = ['added', 'changed', 'unchanged', 'badRows'];

export function PreviewStep({ flow, onColumns }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const { kind, reading, apply, reread } = flow;
  const { preview, table, format } = reading;
  const { added, changed, repeated, badRows } = preview;
  // Consent to skip holds only for the rows that were in view when it was given.
  const [skippedIn, setSkippedIn] = useState(null);
  const skipBadRows = skippedIn === preview;
  // Stock is of products that are there already, so its file adds nothing.
  const cards = COUNTS.filter((name) => name !== 'added' || kind !== 'stock');
  const cardRows = isPhone ? [cards.slice(0, 2), cards.slice(2)] : [cards];
  const notes = Object.entries({ ...preview.notes, repeated }).filter(([, count]) => count > 0);

  function onSuccess(counts) {
    const parts = ['added', 'changed'].filter((name) => counts[name] > 0);
    toast(
      t('importing.done', {
        counts: parts.map((name) => t(`importing.outcome.${name}`, { count: counts[name] })).join(', '),
      }),
    );
    navigation.goBack();
  }

  const footer =
    added + changed > 0 ? (
      <StepFooter
        label={t('importing.apply', { count: added + changed })}
        blocker={badRows > 0 && !skipBadRows && t('importing.skipFirst')}
        busy={apply.isPending || reread.isPending}
        onPress={() => apply.mutate({ skipBadRows }, { onSuccess })}
      />
    ) : (
      <StepFooter label={t('actions.done')} busy={reread.isPending} onPress={navigation.goBack} />
    );

  return (
    <ImportFrame flow={flow} step="preview" footer={footer}>
      {table.fields.distributor && !format.columns.distributor && <DistributorChoice flow={flow} />}
      {cardRows.map((row) => (
        <Grid key={row[0]} columns={row.length}>
          {row.map((name) => (
            <StatCard key={name} label={t(`importing.counts.${name}`)} value={formatNumber(preview[name])} />
          ))}
        </Grid>
      ))}
      {added + changed + badRows === 0 && <Notice tone="success" message={t('importing.upToDate')} />}
      {notes.length > 0 && (
        <Notice message={notes.map(([note, count]) => t(`importing.notes.${note}`, { count })).join('\n')} />
      )}
      <TotalsNotice rows={preview.totalsRows} />
      {badRows > 0 && (
        <BadRows
          count={badRows}
          rows={preview.badRowList}
          {...flow.badRowsFile}
          skipped={skipBadRows}
          onSkip={(skip) => setSkippedIn(skip && preview)}
        />
      )}
      {changed > 0 && <EntryList part="changed" entries={preview.changedList} total={changed} fields={table.fields} />}
      {added > 0 && <EntryList part="added" entries={preview.addedList} total={added} fields={table.fields} />}
      <FormatSummary format={format} onPress={onColumns} />
    </ImportFrame>
  );
}
