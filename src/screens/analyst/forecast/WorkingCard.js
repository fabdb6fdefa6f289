import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../utils/format';
import { methodName } from './wording';
import { workingSteps } from './workingSteps';

export function WorkingCard({ figures }) {
  const { t } = useTranslation();
  return (
    <Card title={t('forecast.working.title', { method: methodName(t, figures.method) })}>
      {workingSteps(t, figures).map((step, index) => (
        <Row key={index} gap="md" align="flex-start">
          <Badge label={formatNumber(index + 1)} />
          <Text variant="small" style={styles.step}>
            {step}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, marginTop: 1 },
});
