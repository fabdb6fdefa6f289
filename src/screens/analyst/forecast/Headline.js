import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addMonths } from '../../../../domain/calendar';
import { Change } from '../../../components/Change';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../styles/theme';
import { formatMonth, formatNumber, formatPercent } from '../../../utils/format';

const wholePercent = (percent) => formatPercent(percent, 0);

/** Next month's final figure, with its likely range and how it stands to the same month last year. */
export function Headline({ figure: { month, qty, computed, low, high, own, lastYear } }) {
  const { t } = useTranslation();
  const label = t('forecast.headline.label', { month: formatMonth(month, 'long') });
  return (
    <Column role="group" aria-label={label} style={styles.headline}>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Row wrap align="baseline" style={styles.figure}>
        <Text variant="title">{formatNumber(qty)}</Text>
        <Text color="secondary">{t('forecast.headline.units', { count: qty })}</Text>
      </Row>
      <Row wrap style={styles.notes}>
        <Text variant="small" color="secondary">
          {t(own ? 'forecast.headline.own' : 'forecast.headline.likely', { computed, low, high })}
        </Text>
        {lastYear > 0 && (
          <Row gap="xs">
            <Change variant="small" value={(qty / lastYear - 1) * 100} format={wholePercent} />
            <Text variant="small" color="secondary">
              {t('forecast.headline.against', { month: formatMonth(addMonths(month, -12)) })}
            </Text>
          </Row>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, flexShrink: 1, gap: 2 },
  figure: { columnGap: 6, rowGap: 0 },
  notes: { columnGap: space.md, rowGap: 0 },
});
