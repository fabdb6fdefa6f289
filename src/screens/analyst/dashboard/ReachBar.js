import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatPercent } from '../../../utils/format';

/** A distribution as a figure and a bar, with the outlets behind it: beside the figure, or `stacked` under the bar. */
export function ReachBar({ percent, outlets, activeOutlets, stacked }) {
  const { t } = useTranslation();
  const counts = (
    <Text variant="caption" color="secondary" align={stacked ? 'right' : 'left'}>
      {t('dashboard.ofOutlets', { outlets, activeOutlets })}
    </Text>
  );
  return (
    <Column gap="xs" style={styles.reach}>
      <Row gap="xs" align="baseline" justify={stacked ? 'flex-end' : 'space-between'}>
        {!stacked && counts}
        <Text variant="label" style={styles.figure}>
          {formatPercent(percent)}
        </Text>
      </Row>
      <ProgressBar value={percent / 100} height={6} />
      {stacked && counts}
    </Column>
  );
}

const styles = StyleSheet.create({
  reach: { alignSelf: 'stretch' },
  figure: { flexShrink: 0 },
});
