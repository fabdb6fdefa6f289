import { useTranslation } from 'react-i18next';
import { isOldStock } from '../../../../domain/stockCover';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../utils/format';

export function StockDate({ day, today }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="small">{formatDay(day)}</Text>
      {isOldStock(day, today) && (
        <Text variant="caption" color="warning" bold>
          {t('supply.stock.old')}
        </Text>
      )}
    </>
  );
}
