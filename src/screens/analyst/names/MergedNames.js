import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

/** The names that were merged into one, each with the way to take it out again. */
export function MergedNames({ merged, onSeparate }) {
  const { t } = useTranslation();
  return merged.map((member) => (
    <Row key={member.key}>
      <Icon name="return-down-forward-outline" size={16} />
      <Column grow>
        <Text variant="small" color="onQuiet">
          {member.name}
        </Text>
      </Column>
      <Button
        small
        variant="quiet"
        label={t('names.merge.separate')}
        aria-label={t('names.merge.separateNamed', { name: member.name })}
        onPress={() => onSeparate(member)}
      />
    </Row>
  ));
}
