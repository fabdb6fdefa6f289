import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../styles/theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** Turns the pages of a long list at the foot of a Card. Its props come from usePages. */
export function Pager({ start, pageSize, total, onTurn }) {
  const { t } = useTranslation();
  const end = Math.min(total, start + pageSize);
  if (start === 0 && end === total) return null;

  return (
    <Row gap="xs" justify="flex-end" style={styles.pager}>
      <Text variant="caption" color="secondary" aria-live="polite">
        {t('pages.range', { first: start + 1, last: end, total })}
      </Text>
      <IconButton
        icon="chevron-back"
        label={t('pages.previous')}
        disabled={start === 0}
        onPress={() => onTurn(Math.max(0, start - pageSize))}
      />
      <IconButton icon="chevron-forward" label={t('pages.next')} disabled={end === total} onPress={() => onTurn(end)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { marginRight: -space.sm, marginVertical: -space.sm },
});
