import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { colors, ruleBelow, space } from '../../../styles/theme';
import { formatMonth } from '../../../utils/format';
import { Figure } from './Figure';
import { FigureTitle } from './FigureTitle';
import { monthFigures } from './figures';
import { GridLine } from './GridLine';
import { totalCells } from './skuCells';

export function GridHead({ page, totals, shape }) {
  const { t } = useTranslation();
  const titles = monthFigures(page).map((name) => <FigureTitle key={name} name={name} />);

  return (
    <View style={styles.head}>
      <GridLine
        heading
        shape={shape}
        months={page.months.map((month) => [
          <Text key={month} variant="label" align="center" style={styles.month}>
            {formatMonth(month, 'long')}
          </Text>,
        ])}
      />
      <GridLine
        heading
        shape={shape}
        name={!shape.stacked && <FigureTitle name="product" align="left" />}
        start={<FigureTitle name="stock" />}
        months={page.months.map(() => titles)}
        end={<FigureTitle name={shape.endTitle} />}
        style={styles.titles}
      />
      <GridLine
        shape={shape}
        name={<Text variant="label">{t('plans.total', { count: totals.summedCount })}</Text>}
        months={totalCells(totals, page)}
        end={page.isPast && <Figure cell={totals.overall} name="gap" />}
        style={styles.totals}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { backgroundColor: colors.card },
  month: { paddingTop: space.sm },
  titles: { ...ruleBelow, minHeight: 28 },
  totals: { ...ruleBelow, backgroundColor: colors.page, minHeight: 36, paddingVertical: space.xs },
});
