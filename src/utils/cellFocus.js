const STEPS = { up: [-1, 0], down: [1, 0], left: [0, -1], right: [0, 1] };
const STEPS_IN_ORDER = { previous: -1, next: 1 };
const STEPS_IN_CARDS = { ...STEPS_IN_ORDER, up: -1, down: 1, left: 0, right: 0 };

/** The position that a move leads to. In cards a row's cells stand one under another. */
function stepFrom([row, column], direction, { columns, inCards }) {
  const along = (inCards ? STEPS_IN_CARDS : STEPS_IN_ORDER)[direction];
  if (along === undefined) return [row + STEPS[direction][0], column + STEPS[direction][1]];
  const place = row * columns.length + column + along;
  return [Math.floor(place / columns.length), place % columns.length];
}

const keyOf = ({ row, column }) => `${column} ${row}`;

/** Moves the focus between the `{row, column}` cells of a virtualised grid, where the next cell may not be drawn yet. */
export function createCellFocus() {
  const inputs = new Map();
  let layout = { rows: [], columns: [] };
  let wanted = null;

  return {
    /** `rows` and `columns` are keys in the order shown, and `reveal(index)` scrolls a row into view. */
    setLayout(next) {
      layout = next;
    },

    register(cell, input) {
      if (input) inputs.set(keyOf(cell), { cell, input });
      else inputs.delete(keyOf(cell));
      if (input && wanted === keyOf(cell)) {
        wanted = null;
        input.focus();
      }
    },

    focused: () => [...inputs.values()].find(({ input }) => input.isFocused())?.cell,

    move(from, direction) {
      const { rows, columns, reveal } = layout;
      const [row, column] = stepFrom([rows.indexOf(from.row), columns.indexOf(from.column)], direction, layout);
      if (!(row in rows && column in columns)) return false;
      const key = keyOf({ row: rows[row], column: columns[column] });
      reveal?.(row);
      wanted = inputs.has(key) ? null : key;
      inputs.get(key)?.input.focus();
      return true;
    },
  };
}
