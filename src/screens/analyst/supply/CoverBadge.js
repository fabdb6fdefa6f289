import { useTranslation } from 'react-i18next';
import { coverLevel } from '../../../../domain/stockCover';
import { Badge } from '../../../components/Badge';

const LOOKS = {
  out: { text: 'supply.stock.out', tone: 'danger', icon: 'alert-circle' },
  low: { text: 'supply.stock.days', tone: 'warning', icon: 'warning' },
  enough: { text: 'supply.stock.days', tone: 'success' },
  idle: { text: 'supply.stock.idle', tone: 'neutral' },
};

export function CoverBadge({ row }) {
  const { t } = useTranslation();
  const { text, ...look } = LOOKS[coverLevel(row)];
  return <Badge label={t(text, { count: row.daysOfCover ?? 0 })} {...look} />;
}
