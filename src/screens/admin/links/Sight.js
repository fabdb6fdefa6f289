import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Grid } from '../../../components/Grid';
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
export function Sight({ side, sharing, columns = 1 }) {
  const { t } = useTranslation();
  const names = sharing.categories.join(', ');

  return (
    <Grid columns={columns}>
      {Object.entries(factsOf(sharing)).map(([verdict, facts]) => (
        <Card key={verdict} fill title={t(`links.sight.${verdict}`, { context: side })}>
          <Column gap="sm">
            {facts.filter(Boolean).map((fact) => (
              <Row key={fact} gap="md" align="flex-start">
                <Icon {...MARKS[verdict]} />
                <Text variant="small">{t(`links.sight.${fact}`, { names })}</Text>
              </Row>
            ))}
          </Column>
        </Card>
      ))}
    </Grid>
  );
}
