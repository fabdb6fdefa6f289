import { useTranslation } from 'react-i18next';
import { LOW_COVER_DAYS } from '../../../../domain/stockCover';
import { Text } from '../../../components/Text';

const MOST_NAMED = 3;

/** How cover is worked out, and whose stock is not in the list. */
export function StockNote({ stock: { distributors, rows } }) {
  const { t } = useTranslation();
  const listed = new Set(rows.map((row) => row.distributorId));
  const names = distributors.filter(({ id, ended }) => !ended && !listed.has(id)).map(({ name }) => name);
  const count = names.length;
  const missing = t(count > MOST_NAMED ? 'supply.stock.missingMany' : 'supply.stock.missing', {
    count,
    names: names.join(', '),
  });

  return (
    <Text variant="caption" color="secondary">
      {t('supply.stock.explanation', { days: LOW_COVER_DAYS })} {count > 0 && missing}
    </Text>
  );
}
