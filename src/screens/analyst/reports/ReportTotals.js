import { useTranslation } from 'react-i18next';
import { Grid } from '../../../components/Grid';
import { StatCard } from '../../../components/StatCard';
import { useLayout } from '../../../hooks/useLayout';
import { formatNumber } from '../../../utils/format';

const FIGURES = {
  sales: ['qty', 'rows', 'outlets', 'products'],
  stock: ['qty', 'products'],
  outlets: ['outlets', 'closedOutlets', 'chains', 'rows'],
};
const NOTES = { qty: 'returns', rows: 'badRows', outlets: 'newOutlets', products: 'ignoredRows' };

export function ReportTotals({ report }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const totals = { ...report.preview, ...report };
  const figures = FIGURES[report.kind];
  const noteOn = (name) => totals[name] > 0 && t(`reports.totals.${name}`, { count: totals[name] });

  return (
    <Grid columns={isPhone ? 2 : figures.length}>
      {figures.map((figure) => (
        <StatCard
          key={figure}
          label={t(`reports.totals.${figure}`)}
          value={formatNumber(totals[figure])}
          note={noteOn(NOTES[figure])}
        />
      ))}
    </Grid>
  );
}
