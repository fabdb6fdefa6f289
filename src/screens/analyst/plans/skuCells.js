// What a SKU's row at a desk and its card on a phone are both made of. `line` is from useSkuFigures.
import { addMonths } from '../../../../domain/calendar';
import { closingStocks, totalOf } from '../../../../domain/plans';
import { Figure } from './Figure';
import { monthFigures } from './figures';
import { PlanCell } from './PlanCell';

export function skuCells(line, sheet) {
  const { page, measure, stockColumn } = sheet.view;
  const figure = (cell, name) => <Figure cell={cell} name={name} sku={line.sku} measure={measure} />;
  const input = (column) => <PlanCell key={column} line={line} column={column} sheet={sheet} />;

  const months = line.cells.map((cell) =>
    monthFigures(page).map((name) => (name === 'qty' && !page.isPast ? input(cell.month) : figure(cell, name))),
  );
  if (page.isPast) {
    const gap = totalOf(line.cells.map((cell) => cell.gap));
    return { months, end: figure({ gap, isShort: gap < 0 }, 'gap') };
  }
  const opening = closingStocks(line.sku)[addMonths(page.from, -1)] ?? null;
  return {
    months,
    start: stockColumn ? input(stockColumn) : figure({ opening }, 'opening'),
    end: figure(line.cells.at(-1), 'closing'),
  };
}

export const totalCells = (totals, page) =>
  totals.cells.map((cell) => monthFigures(page).map((name) => <Figure key={name} cell={cell} name={name} />));
