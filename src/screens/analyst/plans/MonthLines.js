import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatMonthName } from '../../../utils/format';
import { monthFigures } from './figures';
import { FigureTitle } from './FigureTitle';

const SHARES = [1, 1.3, 1];

/** A card's small table: a line for each month of the page, with its three `months` cells. */
export function MonthLines({ page, months }) {
  const titles = monthFigures(page).map((name) => <FigureTitle key={name} name={name} />);

  return (
    <Column gap="sm">
      {[titles, ...months].map((cells, line) => (
        <Row key={line} gap="md">
          <Text variant="label" style={styles.month}>
            {line > 0 && formatMonthName(page.months[line - 1])}
          </Text>
          {cells.map((cell, at) => (
            <Column key={at} grow={SHARES[at]}>
              {cell}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  month: { flex: 0.5 },
});
