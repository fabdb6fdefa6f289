import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../styles/theme';

export function Figures({ figures }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xl" style={styles.figures}>
      {Object.entries(figures).map(([name, value]) => (
        <Column key={name} role="group" aria-label={t(`sync.figures.${name}`)}>
          <Text variant="caption" color="secondary">
            {t(`sync.figures.${name}`)}
          </Text>
          <Text variant="row">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flexShrink: 1, rowGap: space.sm },
});
