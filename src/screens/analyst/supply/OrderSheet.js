import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Loaded } from '../../../components/Loaded';
import { PurchaseBadge } from '../../../components/purchase/PurchaseBadge';
import { PurchaseLines } from '../../../components/purchase/PurchaseLines';
import { PurchaseTotal } from '../../../components/purchase/PurchaseTotal';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { usePurchaseExport, useSentPurchase } from '../../../hooks/useSupply';
import { size } from '../../../styles/theme';
import { formatDay } from '../../../utils/format';

/** One purchase order. What the list already knows of it, `summary`, shows while its lines load. */
export function OrderSheet({ summary, onClose }) {
  const { t } = useTranslation();
  const query = useSentPurchase(summary);
  const download = usePurchaseExport(summary);
  const order = query.data ?? summary;

  const footer = (
    <Row justify="space-between" wrap>
      <Button
        small
        variant="secondary"
        icon="download-outline"
        label={t('supply.orders.exportOne')}
        busy={download.isPending}
        onPress={download.mutate}
      />
      <Row gap="md" align="baseline">
        <Text color="secondary">{t('supply.orders.total')}</Text>
        <PurchaseTotal order={order} variant="section" />
      </Row>
    </Row>
  );

  return (
    <Sheet
      title={t('supply.orders.number', { number: order.number })}
      scroll={false}
      width={size.reading}
      {...{ footer, onClose }}
    >
      <Column>
        <Row justify="space-between">
          <Text variant="row" lines={2}>
            {order.distributor}
          </Text>
          <PurchaseBadge order={order} />
        </Row>
        <Text variant="small" color="secondary">
          {t('supply.orders.summary', { day: formatDay(order.day), received: order.receivedQty, qty: order.qty })}
        </Text>
      </Column>
      <ErrorNotice error={download.error} />
      <Loaded query={query}>{(loaded) => <PurchaseLines order={loaded} />}</Loaded>
    </Sheet>
  );
}
