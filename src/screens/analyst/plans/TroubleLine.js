import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasMeasure } from '../../../../domain/plans';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { errorText } from '../../../utils/errorText';
import { formatAge, formatMonth } from '../../../utils/format';
import { formatEntry, isStockColumn } from '../../../utils/planCells';

const LONGEST_QUOTE = 30;

function explain(t, { state, text, value, problem, error, theirs }, amount) {
  if (state === 'invalid') {
    const reason = t(`inputs.${problem.code}`, { replace: problem.details });
    return t('plans.trouble.invalid', { text: text.slice(0, LONGEST_QUOTE), problem: reason });
  }
  const mine = amount(value);
  if (state === 'failed') return t('plans.trouble.failed', { mine, problem: errorText(t, error) });
  return t('plans.trouble.conflict', { mine, by: theirs.by, theirs: amount(theirs.value), age: formatAge(theirs.at) });
}

/** Why one cell is not saved, and the ways to settle it. */
export function TroubleLine({ draft, skus, measure, editor }) {
  const { t } = useTranslation();
  const { row, column, state } = draft;
  const sku = skus.find((other) => other.sku === row) ?? { name: row, unitsPerCase: null };
  const place = isStockColumn(column) ? t('plans.figures.stock') : formatMonth(column);
  const isConflict = state === 'conflict';

  function amount(qty) {
    if (qty === null) return t('plans.trouble.nothing');
    return t(`plans.trouble.${hasMeasure(sku, measure) ? measure : 'units'}`, { qty: formatEntry(qty, sku, measure) });
  }

  return (
    <Row wrap justify="flex-end">
      <Column style={styles.words}>
        <Text variant="label" lines={2}>
          {t('plans.trouble.place', { name: sku.name, sku: row, column: place })}
        </Text>
        <Text variant="small" color={isConflict ? 'warning' : 'danger'}>
          {explain(t, draft, amount)}
        </Text>
      </Column>
      <Row>
        <Button
          small
          variant="secondary"
          label={t(isConflict ? 'plans.trouble.keepTheirs' : 'plans.trouble.discard')}
          onPress={() => editor.discard([draft])}
        />
        {isConflict && <Button small label={t('plans.trouble.useMine')} onPress={() => editor.overwrite([draft])} />}
        {state === 'failed' && <Button small label={t('actions.retry')} onPress={editor.retry} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexBasis: 220, flexGrow: 1, flexShrink: 1 },
});
