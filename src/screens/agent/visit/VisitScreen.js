import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { hasBegun } from '../../../../domain/visits';
import { Grid } from '../../../components/Grid';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../hooks/useLayout';
import { useFieldDay, useRecord } from '../../../hooks/useRecords';
import { useVisitAt } from '../../../hooks/useVisit';
import { VisitOrders } from '../orders/VisitOrders';
import { MissingOutlet } from '../outlets/MissingOutlet';
import { OutletHistory } from '../outlets/OutletHistory';
import { VisitPhotos } from '../photos/VisitPhotos';
import { VisitActions } from './VisitActions';
import { VisitNotes } from './VisitNotes';
import { VisitSummary } from './VisitSummary';

const HISTORY_AT_THE_DOOR = 3;

export function VisitScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { outletId, visitId } = route.params;
  const outlet = useRecord('outlet', outletId);
  const visit = useVisitAt(outletId, visitId);
  const today = useFieldDay();
  const { isPhone } = useLayout();
  const scrollRef = useRef(null);
  if (!outlet) return <MissingOutlet />;

  const lookingBack = visit && visit.id === visitId && visit.status !== 'inProgress';
  const openOutlet = () => navigation.navigate('Outlet', { id: outletId }, { pop: true });

  return (
    <Screen
      back
      title={outlet.name}
      subtitle={outlet.address}
      width="reading"
      scrollRef={scrollRef}
      actions={<IconButton icon="storefront-outline" label={t('visit.outletDetails')} onPress={openOutlet} />}
      footer={!lookingBack && <VisitActions outlet={outlet} visit={visit} />}
    >
      <VisitSummary outlet={outlet} visit={visit} today={today} />
      {visit && hasBegun(visit) ? (
        <>
          <Grid columns={isPhone ? 1 : 2}>
            <VisitOrders visit={visit} />
            <VisitPhotos visit={visit} />
          </Grid>
          <VisitNotes key={visit.id} visit={visit} scrollRef={scrollRef} />
        </>
      ) : (
        <OutletHistory outletId={outletId} limit={HISTORY_AT_THE_DOOR} />
      )}
    </Screen>
  );
}
