import { formatNumber, formatSigned } from '../utils/format';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A rise or fall, told by arrow and sign as well as by colour. */
export function Change({ value, format = formatNumber, variant = 'caption' }) {
  const level = !value || format(value) === format(0);
  const [icon, color] = value > 0 ? ['arrow-up', 'success'] : ['arrow-down', 'danger'];
  return (
    <Row gap="xs">
      {!level && <Icon name={icon} size={13} color={color} />}
      <Text variant={variant} color={level ? 'secondary' : color} bold>
        {formatSigned(value, format)}
      </Text>
    </Row>
  );
}
