import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

export function VisitFact({ icon, color = 'onQuiet', title, text }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color={color} />
      <Column grow>
        {Boolean(title) && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        <Text variant="small" color={color}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}
