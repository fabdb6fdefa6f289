import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

function factsOf({ categories, sharesImages, sharesStock }) {
  const photos = categories.length > 0;
  return {
    can: [
      'sales',
      'outletCounts',
      'purchaseOrders',
      photos && 'photoCounts',
      photos && sharesImages && 'images',
      sharesStock && 'stock',
    ],
    cannot: [
      'outlets',
      'agents',
      'prices',
      'rivals',
      photos && !sharesImages && 'anyImages',
      photos ? 'otherPhotos' : 'anyPhotos',
      !sharesStock && 'stock',
    ],
  };
}

const MARKS = { can: { name: 'eye-outline', color: 'success' }, cannot: { name: 'lock-closed-outline' } };

/** What the supplier can and cannot see under `sharing`, in plain words for a reader on `side`. */
export function Sight({ side, sharing }) {
  const { t } = useTranslation();
  const names = sharing.categories.join(', ');

  return (
    <Card>
      <Column gap="gutter">
        {Object.entries(factsOf(sharing)).map(([verdict, facts]) => {
          const title = t(`links.sight.${verdict}`, { context: side });
          return (
            <Column key={verdict} gap="sm" role="group" aria-label={title}>
              <Text variant="row" heading={2}>
                {title}
              </Text>
              {facts.filter(Boolean).map((fact) => (
                <Row key={fact} gap="md" align="flex-start">
                  <Icon {...MARKS[verdict]} />
                  <Text variant="small">{t(`links.sight.${fact}`, { names })}</Text>
                </Row>
              ))}
            </Column>
          );
        })}
      </Column>
    </Card>
  );
}
