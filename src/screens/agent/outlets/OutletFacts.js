import { useTranslation } from 'react-i18next';
import { isPlaced } from '../../../../domain/geo';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SyncBadge } from '../../../components/SyncBadge';
import { Text } from '../../../components/Text';
import { useRecord } from '../../../hooks/useRecords';
import { joinFacts } from '../../../utils/format';

export function OutletFacts({ outlet }) {
  const { t } = useTranslation();
  const chain = useRecord('chain', outlet.chainId);
  const facts = {
    'storefront-outline': outlet.address || t('outlets.noAddress'),
    'location-outline': isPlaced(outlet)
      ? `${outlet.lat.toFixed(5)}, ${outlet.lng.toFixed(5)}`
      : t('outlets.noPosition'),
  };

  return (
    <Card title={outlet.name} note={joinFacts(chain?.name, outlet.code)}>
      {Object.entries(facts).map(([icon, fact]) => (
        <Row key={icon} gap="md" align="flex-start">
          <Icon name={icon} />
          <Text selectable>{fact}</Text>
        </Row>
      ))}
      {outlet.syncState !== 'synced' && <SyncBadge state={outlet.syncState} />}
    </Card>
  );
}
