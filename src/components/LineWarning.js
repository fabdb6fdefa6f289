import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A small warning under a line of an order. Nothing while `text` is empty. */
export function LineWarning({ text }) {
  if (!text) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="warning-outline" size={16} color="warning" />
      <Text variant="caption" color="warning">
        {text}
      </Text>
    </Row>
  );
}
