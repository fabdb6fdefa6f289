import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useRecord } from '../../../hooks/useRecords';

/** Under the thumb: the way back to the `open` visit, or else on to the next stop. */
export function NextStep({ outletId, open, onOpen }) {
  const { t } = useTranslation();
  const outlet = useRecord('outlet', outletId);
  return (
    <Row gap="md">
      <Column grow>
        <Text variant="caption" color={open ? 'warning' : 'secondary'} bold>
          {t(open ? 'today.openVisit' : 'today.nextStop')}
        </Text>
        <Text variant="row" lines={1}>
          {outlet?.name}
        </Text>
      </Column>
      <Button label={t(open ? 'today.resume' : 'today.openStop')} onPress={() => onOpen(outletId)} />
    </Row>
  );
}
