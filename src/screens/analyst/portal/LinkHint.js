import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../styles/theme';

/** Says that a distributor can be linked instead. `linking` is the button for an analyst who is an admin too. */
export function LinkHint({ linking }) {
  const { t } = useTranslation();
  return (
    <Row gap={null}>
      <Text variant="small" color="secondary">
        {t(linking === false ? 'portal.link.askAdmin' : 'portal.link.question')}
      </Text>
      {linking && <Button small variant="quiet" {...linking} style={styles.inLine} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Its 44-point target does not make the line taller.
  inLine: { marginVertical: -space.md, paddingHorizontal: space.sm },
});
