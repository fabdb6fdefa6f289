import { useTranslation } from 'react-i18next';
import { EditorCell } from '../../../components/cells/EditorCell';
import { formatMonth } from '../../../utils/format';
import { figureIn, formatEntry, isStockColumn, readEntry } from '../../../utils/planCells';

/** A month's plan or the opening stock, to type in. `line` is from useSkuFigures. */
export function PlanCell({ line: { sku, drafts }, column, sheet }) {
  const { t } = useTranslation();
  const { measure } = sheet.view;
  const label = isStockColumn(column)
    ? t('plans.stockCell', { sku: sku.sku })
    : t('plans.planCell', { sku: sku.sku, month: formatMonth(column) });

  return (
    <EditorCell
      label={label}
      sheet={sheet}
      cell={{ row: sku.sku, column }}
      draft={drafts[column]}
      text={formatEntry(figureIn(sku, column), sku, measure)}
      read={(text) => readEntry(text, sku, measure)}
    />
  );
}
