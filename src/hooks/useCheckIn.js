import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPlaced } from '../../domain/geo';
import { hasBegun, judgeCheckIn } from '../../domain/visits';
import { useDevice } from '../context/DeviceContext';
import { useFeedback } from '../context/FeedbackContext';
import { useLocate } from './useLocate';
import { useRecordWrites } from './useRecords';
import { useCheckOut, useOpenVisit } from './useVisit';

/**
 * Checks in at `outlet`, continuing `visit` if that has not begun. Where `begin()` needs a reason, `held` is the
 * check-in's `{noGps, distanceM}` until `giveReason` or `cancel`.
 */
export function useCheckIn(outlet, visit) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { confirm } = useFeedback();
  const { newId, get, saveAll } = useRecordWrites();
  const { locate, locating, problem } = useLocate();
  const open = useOpenVisit();
  const checkOut = useCheckOut(open);
  const [held, setHeld] = useState(null);

  const ask = (key, name, icon) => confirm({ ...t(`visit.${key}`, { returnObjects: true, name }), icon });
  const leaveOpenVisit = async () =>
    (await ask('leaveOther', get('outlet', open.outletId).name, 'log-out-outline')) && checkOut();

  async function record({ id, position }, { offsiteReason = null, placeOutlet = false }) {
    const checkIn = {
      id,
      outletId: outlet.id,
      status: 'inProgress',
      checkInAt: new Date().toISOString(),
      checkInLat: position?.lat ?? null,
      checkInLng: position?.lng ?? null,
      offsiteReason,
      skipReason: null,
    };
    const placing = placeOutlet ? [['outlet', { id: outlet.id, ...position }]] : [];
    const saved = await saveAll([...placing, ['visit', checkIn]]);
    if (saved) haptics?.success();
    return saved;
  }

  async function begin() {
    if (open && !(await leaveOpenVisit())) return;
    const position = await locate(outlet);
    // An agent who gave up waiting may be checking in somewhere else by now.
    if (!navigation.isFocused()) return;

    const id = visit && !hasBegun(visit) ? visit.id : newId();
    const attempt = { id, position, ...judgeCheckIn(position, get('outlet', outlet.id)) };
    setHeld(attempt.needsReason ? attempt : null);
    if (attempt.needsReason) return;
    await record(attempt, { placeOutlet: !isPlaced(outlet) && (await ask('place', outlet.name, 'location-outline')) });
  }

  const giveReason = (offsiteReason) => record(held, { offsiteReason });
  return { begin, locating, problem, held, giveReason, cancel: () => setHeld(null) };
}
