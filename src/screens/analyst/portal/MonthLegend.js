import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space, tones } from '../../../styles/theme';
import { MONTH_STATES, stateOfMonth } from './monthStates';

/** Explains the states that are in view. */
export function MonthLegend({ distributors, months }) {
  const { t } = useTranslation();
  const inView = new Set(
    distributors.flatMap((distributor) => months.map((month) => stateOfMonth(distributor, month))),
  );
  return (
    <Row wrap style={styles.legend}>
      {Object.entries(MONTH_STATES)
        .filter(([state]) => inView.has(state))
        .map(([state, { icon, tone }]) => (
          <Row key={state} gap="xs">
            <Icon name={icon} size={14} color={tones[tone].color} />
            <Text variant="caption" color="secondary">
              {t(`portal.months.${state}`)}
            </Text>
          </Row>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.md, flexShrink: 1, rowGap: space.xs },
});
