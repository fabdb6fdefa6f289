import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { hasBegun } from '../../../../domain/visits';
import { Column } from '../../../components/Column';
import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../hooks/useLayout';
import { useRecord } from '../../../hooks/useRecords';
import { useTodayRoute } from '../../../hooks/useToday';
import { useVisitAt } from '../../../hooks/useVisit';
import { VisitOrders } from '../orders/VisitOrders';
import { MissingOutlet } from '../outlets/MissingOutlet';
import { OutletButton } from '../outlets/OutletButton';
import { OutletHistory } from '../outlets/OutletHistory';
import { VisitPhotos } from '../photos/VisitPhotos';
import { VisitActions } from './VisitActions';
import { VisitNotes } from './VisitNotes';
import { VisitSummary } from './VisitSummary';

const HISTORY_AT_THE_DOOR = 3;

export function VisitScreen({ route }) {
  const { outletId, visitId } = route.params;
  const outlet = useRecord('outlet', outletId);
  const visit = useVisitAt(outletId, visitId);
  const { date: today, outletIds } = useTodayRoute();
  const { isPhone } = useLayout();
  const scrollRef = useRef(null);
  const [shootingId, setShootingId] = useState(null);
  if (!outlet) return <MissingOutlet />;

  const onRoute = outletIds.includes(outletId);
  const begun = visit && hasBegun(visit);
  const open = visit?.status === 'inProgress';
  const lookingBack = visit && visit.id === visitId && !open;

  return (
    <Screen
      back
      title={outlet.name}
      subtitle={outlet.address}
      width="reading"
      scrollRef={scrollRef}
      actions={<OutletButton id={outletId} />}
      footer={
        !lookingBack && <VisitActions {...{ outlet, visit, onRoute, scrollRef }} shooting={Boolean(shootingId)} />
      }
    >
      <Column gap="md" style={!isPhone && styles.sideBySide}>
        <Column gap="md" grow={!isPhone}>
          <VisitSummary {...{ outlet, visit, onRoute, today }} />
          {begun && <VisitOrders visitId={visit.id} open={open} />}
        </Column>
        {begun && (
          <Column grow={!isPhone}>
            <VisitPhotos visitId={visit.id} open={open} shootingId={shootingId} onShoot={setShootingId} />
          </Column>
        )}
      </Column>
      {begun ? (
        <VisitNotes key={visit.id} visit={visit} scrollRef={scrollRef} />
      ) : (
        <OutletHistory outletId={outletId} limit={HISTORY_AT_THE_DOOR} exceptVisitId={visit?.id} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Only the direction changes, so that turning the phone does not close an open camera.
  sideBySide: { flexDirection: 'row' },
});
