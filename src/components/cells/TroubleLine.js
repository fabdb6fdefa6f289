import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { errorText } from '../../utils/errorText';
import { formatAge } from '../../utils/format';
import { Button } from '../Button';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

const LONGEST_QUOTE = 30;

function explain(t, { state, text, value, problem, error, theirs }, amount) {
  if (state === 'invalid') {
    const reason = t(`inputs.${problem.code}`, { replace: problem.details });
    return t('cells.trouble.invalid', { text: text.slice(0, LONGEST_QUOTE), problem: reason });
  }
  const mine = amount(value);
  if (state === 'failed') return t('cells.trouble.failed', { mine, problem: errorText(t, error) });
  return t('cells.trouble.conflict', { mine, by: theirs.by, theirs: amount(theirs.value), age: formatAge(theirs.at) });
}

/** Why one cell is not saved, and the ways to settle it. */
export function TroubleLine({ draft, place, amount, editor }) {
  const { t } = useTranslation();
  const { state } = draft;
  const isConflict = state === 'conflict';

  return (
    <Row wrap justify="flex-end">
      <Column style={styles.words}>
        <Text variant="label" lines={2}>
          {place}
        </Text>
        <Text variant="small" color={isConflict ? 'warning' : 'danger'}>
          {explain(t, draft, amount)}
        </Text>
      </Column>
      <Row>
        <Button
          small
          variant="secondary"
          label={t(isConflict ? 'cells.trouble.keepTheirs' : 'cells.trouble.discard')}
          onPress={() => editor.discard([draft])}
        />
        {isConflict && <Button small label={t('cells.trouble.useMine')} onPress={() => editor.overwrite([draft])} />}
        {state === 'failed' && <Button small label={t('actions.retry')} onPress={editor.retry} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexBasis: 220, flexGrow: 1, flexShrink: 1 },
});
