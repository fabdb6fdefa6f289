import { useTranslation } from 'react-i18next';
import { coverLevel } from '../../../../domain/stockCover';
import { Badge } from '../../../components/Badge';

const YEAR_DAYS = 365;

const LOOKS = {
  out: { text: 'supply.stock.out', tone: 'danger', icon: 'alert-circle' },
  low: { text: 'supply.stock.days', tone: 'warning', icon: 'warning' },
  enough: { text: 'supply.stock.days', tone: 'success' },
  idle: { text: 'supply.stock.idle', tone: 'neutral' },
};

export function CoverBadge({ row }) {
  const { t } = useTranslation();
  const { text, ...look } = LOOKS[coverLevel(row)];
  const count = row.daysOfCover ?? 0;
  return <Badge label={t(count > YEAR_DAYS ? 'supply.stock.overAYear' : text, { count })} {...look} />;
}
