import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { useRecordsBy } from '../../../hooks/useRecords';
import { formatNumber } from '../../../utils/format';
import { Figures } from './Figures';

export function OnThisDevice() {
  const { t } = useTranslation();
  const figures = {
    outlets: formatNumber(useRecordsBy('outlet', 'active', true).length),
    products: formatNumber(useRecordsBy('product', 'active', true).length),
    orders: formatNumber(useRecordsBy('order', 'mine', true).length),
  };
  return (
    <Card {...t('sync.onDevice', { returnObjects: true })}>
      <Figures figures={figures} />
    </Card>
  );
}
