import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeIssue } from '../../../../domain/errors/inputs';
import { planFromForecast, unitSize } from '../../../../domain/plans';
import { safetyMargin } from '../../../../domain/schemas/plans';
import { Column } from '../../../components/Column';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Option } from '../../../components/Option';
import { TextField } from '../../../components/TextField';
import { useBulkEntry } from '../../../hooks/useBulkEntry';
import { formatPeriod } from '../../../utils/format';
import { readTypedNumber } from '../../../utils/typedNumber';

function readMargin(text) {
  const { value, problem } = readTypedNumber(text.replace('%', ''));
  if (problem) return { problem: { code: problem } };
  const { data, error } = safetyMargin.safeParse(value ?? 0);
  return { margin: data, problem: error && describeIssue(error.issues[0]) };
}

const cellsWithForecast = (skus, months) =>
  skus.flatMap((sku) =>
    months.filter((month) => month in sku.forecast).map((column) => ({ sku, row: sku.sku, column })),
  );

export function FillDialog({ skus, page, editor, onClose }) {
  const { t } = useTranslation();
  const { enter } = useBulkEntry(editor);
  const [marginText, setMarginText] = useState('');
  const [wholeCases, setWholeCases] = useState(true);
  const [overwrite, setOverwrite] = useState(false);
  const { margin = 0, problem } = readMargin(marginText);

  const candidates = cellsWithForecast(skus, page.months);
  const cells = overwrite ? candidates : candidates.filter(editor.isEmpty);
  const planFor = ({ sku, column }) =>
    planFromForecast(sku.forecast[column], { margin, step: unitSize(sku, wholeCases ? 'cases' : 'units') });
  const first = cells.find(({ sku, column }) => sku.forecast[column] > 0);
  const count = cells.length;
  const ready = !problem && count > 0;

  function fill() {
    if (!ready) return;
    const entries = cells.map((cell) => ({ row: cell.row, column: cell.column, value: planFor(cell) }));
    onClose();
    enter(entries, t('plans.fill.done', { count }));
  }

  return (
    <Dialog
      icon="color-wand-outline"
      title={t('plans.fill.open')}
      message={t('plans.fill.scope', { count: skus.length, period: formatPeriod(page.from, page.to) })}
      action={{ label: t('plans.fill.submit', { count }), disabled: !ready, onPress: fill }}
      onClose={onClose}
    >
      <TextField
        label={t('plans.fill.margin')}
        value={marginText}
        onChange={setMarginText}
        onSubmitEditing={fill}
        inputMode="decimal"
        placeholder="0"
        error={problem && t(`inputs.${problem.code}`, { replace: problem.details })}
        hint={
          first &&
          t('plans.fill.example', { sku: first.row, forecast: first.sku.forecast[first.column], plan: planFor(first) })
        }
      />
      <Column>
        <Option label={t('plans.fill.wholeCases')} value={wholeCases} onChange={setWholeCases} />
        <Option label={t('plans.fill.overwrite')} value={overwrite} onChange={setOverwrite} />
      </Column>
      {count === 0 && <Notice message={t(candidates.length > 0 ? 'plans.fill.nothing' : 'plans.fill.noForecast')} />}
    </Dialog>
  );
}
