import { Column } from './Column';
import { Text } from './Text';

/** A table's figure over a grey note. */
export function Figure({ value, note, variant = 'small' }) {
  return (
    <Column align="flex-end">
      <Text variant={variant}>{value}</Text>
      {Boolean(note) && (
        <Text variant="caption" color="secondary" align="right">
          {note}
        </Text>
      )}
    </Column>
  );
}
