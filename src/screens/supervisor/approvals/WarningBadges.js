import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Row';

const ICONS = {
  offsite: 'navigate-outline',
  noGps: 'location-outline',
  closedOutlet: 'archive-outline',
  price: 'pricetag-outline',
  stock: 'cube-outline',
  archivedProduct: 'archive-outline',
};

export function WarningBadges({ warnings }) {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {warnings.map((kind) => (
        <Badge key={kind} tone="warning" icon={ICONS[kind]} label={t(`approvals.warnings.${kind}`)} />
      ))}
    </Row>
  );
}
