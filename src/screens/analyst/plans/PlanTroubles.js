import { useTranslation } from 'react-i18next';
import { hasMeasure } from '../../../../domain/plans';
import { TroubleBar } from '../../../components/cells/TroubleBar';
import { formatMonth } from '../../../utils/format';
import { formatEntry, isStockColumn } from '../../../utils/planCells';
import { usePlanView } from './usePlanView';

export function PlanTroubles({ troubles, grid, editor }) {
  const { t } = useTranslation();
  const { measure } = usePlanView(grid);

  function describe({ row, column }) {
    const sku = grid.skus.find((other) => other.sku === row) ?? { name: row, unitsPerCase: null };
    const figure = isStockColumn(column) ? t('plans.figures.stock') : formatMonth(column);
    function amount(qty) {
      if (qty === null) return t('plans.trouble.nothing');
      return t(`plans.trouble.${hasMeasure(sku, measure) ? measure : 'units'}`, {
        qty: formatEntry(qty, sku, measure),
      });
    }
    return { place: t('plans.trouble.place', { name: sku.name, sku: row, column: figure }), amount };
  }
  return <TroubleBar troubles={troubles} describe={describe} editor={editor} />;
}
