import { Children } from 'react';
import { Column } from './Column';
import { Row } from './Row';

/** Cards in rows; those with `fill` are as high as their row. `columns` is a count, or each column's share of the width, such as `[3, 2]`. */
export function Grid({ columns, children }) {
  const shares = Array.isArray(columns) ? columns : Array(columns).fill(1);
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / shares.length);

  return (
    <Column gap="md">
      {Array.from({ length: rowCount }, (_, row) => (
        <Row key={row} gap="md" align="stretch">
          {shares.map((share, column) => (
            <Column key={column} grow={share}>
              {cells[row * shares.length + column]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
