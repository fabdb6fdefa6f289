import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';

/** The way to a troubled record's `screen`, beside the button that takes its card away. */
export function CardActions({ screen, ...dismissal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row grow justify="flex-end">
      <Button small variant="plain" {...dismissal} />
      {screen && (
        <Button small variant="secondary" label={t('sync.open')} onPress={() => navigation.navigate(...screen)} />
      )}
    </Row>
  );
}
