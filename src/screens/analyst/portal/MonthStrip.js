import { Row } from '../../../components/Row';
import { MonthCell } from './MonthCell';

export function MonthStrip({ distributor, months }) {
  return (
    <Row gap="xs" grow>
      {months.map((month) => (
        <MonthCell key={month} named distributor={distributor} month={month} />
      ))}
    </Row>
  );
}
