import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sum } from '../../../domain/lists';
import { useWidth } from '../../hooks/useWidth';
import { space } from '../../styles/theme';
import { formatMonth, NO_VALUE } from '../../utils/format';
import { Row } from '../Row';
import { Table } from '../Table';
import { Text } from '../Text';

const MONTH_WIDTH = 68;
const NARROWEST_COLUMN = 60;
const CHARACTER_WIDTH = 8;

const longestWord = (texts) => Math.max(...texts.flatMap((text) => text.split(' ')).map((word) => word.length));

/** A MonthChart's figures as a table. Where they are too long to stand side by side, each month lists its own. */
export function MonthTable({ label, months, tags, notes, series, textAt, linesAt }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [room, onLayout] = useWidth();

  function renderMonth(index) {
    const remark = tags?.[index] || notes?.[index];
    return (
      <>
        <Text variant="label">{formatMonth(months[index])}</Text>
        {Boolean(remark) && (
          <Text variant="caption" color="secondary">
            {remark}
          </Text>
        )}
      </>
    );
  }

  const renderLines = (index) => (
    <View>
      {linesAt(index).map((line) => (
        <Row key={line.label} wrap gap={null} align="baseline">
          <Text variant="caption" color="secondary">
            {line.label}
          </Text>
          <Text variant="small" align="right" style={styles.listedFigure}>
            {line.text}
          </Text>
        </Row>
      ))}
    </View>
  );

  // A column's share is the width that it needs.
  function columnOf(one) {
    const texts = months.map((_, index) => textAt(one, index) ?? NO_VALUE);
    return {
      key: one.label,
      title: one.label,
      numeric: true,
      flex: Math.max(NARROWEST_COLUMN, longestWord(texts) * CHARACTER_WIDTH),
      render: (index) => (
        <Text variant="small" align="right">
          {texts[index]}
        </Text>
      ),
    };
  }

  const month = { key: 'month', title: t('chart.month'), flex: MONTH_WIDTH, render: renderMonth };
  const sideBySide = [month, ...series.map(columnOf)];
  const listed = [month, { key: 'lines', title: t('chart.figures'), flex: 3 * MONTH_WIDTH, render: renderLines }];
  const needed = sum(sideBySide.map(({ flex }) => flex)) * fontScale + series.length * space.md;
  const columns = room > 0 && needed > room ? listed : sideBySide;

  return (
    <View onLayout={onLayout}>
      <Table label={label} columns={columns} rows={[...months.keys()]} keyOf={String} />
    </View>
  );
}

const styles = StyleSheet.create({
  listedFigure: { flexGrow: 1, paddingLeft: space.sm },
});
