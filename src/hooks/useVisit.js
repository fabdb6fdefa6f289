import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { leadingVisit } from '../../domain/agentDay';
import { MINUTE_MS } from '../../domain/calendar';
import { sum } from '../../domain/lists';
import { useDevice } from '../context/DeviceContext';
import { useFeedback } from '../context/FeedbackContext';
import { formatMoney } from '../utils/format';
import { useOrdersBy } from './useOrders';
import { useFieldOrg, useRecord, useRecordsBy, useRecordWrites } from './useRecords';
import { useOwnVisitsToday } from './useToday';

const POSITION_EVERY_MS = 5 * MINUTE_MS;

/** The agent's visit in progress, whichever day it began. */
export const useOpenVisit = () => useRecordsBy('visit', 'status', 'inProgress').find((visit) => visit.mine);

/** The agent's visit with this id, or else the one that is open or was made today at the outlet. */
export function useVisitAt(outletId, visitId) {
  const named = useRecord('visit', visitId);
  const candidates = [useOpenVisit(), ...useOwnVisitsToday()];
  const isHere = (visit) => visit?.mine && visit.outletId === outletId;
  return isHere(named) ? named : leadingVisit(candidates.filter(isHere));
}

async function recordPosition(location, { newId, save }, visitId, at = new Date().toISOString()) {
  const { position } = await location.find({ ask: false });
  if (position) await save('position', { id: newId(), visitId, ...position, at });
}

/** Records where the agent is from time to time, while a visit is in progress and the app is in front. */
export function useVisitPositions() {
  const { location } = useDevice();
  const writes = useRecordWrites();
  const visitId = useOpenVisit()?.id;

  useEffect(() => {
    if (!visitId) return;
    const record = () => AppState.currentState === 'active' && recordPosition(location, writes, visitId);
    const timer = setInterval(record, POSITION_EVERY_MS);
    return () => clearInterval(timer);
  }, [visitId, location, writes]);
}

/** Gives the function that ends `visit`, and answers whether it did. It asks first if that leaves a draft behind. */
export function useCheckOut(visit) {
  const { t } = useTranslation();
  const { location, haptics } = useDevice();
  const { confirm } = useFeedback();
  const { currency } = useFieldOrg();
  const writes = useRecordWrites();
  const drafts = useOrdersBy('state', 'draft').filter((order) => order.visitId === visit?.id);

  function mayLeaveDrafts() {
    const total = formatMoney(sum(drafts.map((draft) => draft.total)), currency);
    const texts = t('visit.draftLeft', { returnObjects: true, total });
    return confirm({ ...texts, icon: 'receipt-outline', tone: 'warning' });
  }

  return async function checkOut() {
    if (drafts.length > 0 && !(await mayLeaveDrafts())) return false;
    const checkOutAt = new Date().toISOString();
    if (!(await writes.save('visit', { id: visit.id, status: 'done', checkOutAt }))) return false;
    haptics?.success();
    // The agent walks on without waiting for this fix.
    recordPosition(location, writes, visit.id, checkOutAt);
    return true;
  };
}

/** `skip(reason)` settles a stop without a visit. `restore()` puts it back among those to visit. */
export function useSkip(outlet, visit) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { newId, get, save } = useRecordWrites();
  const restore = (id) =>
    get('visit', id).status === 'skipped' && save('visit', { id, status: 'planned', skipReason: null });

  async function skip(skipReason) {
    const id = visit?.id ?? newId();
    if (!(await save('visit', { id, outletId: outlet.id, status: 'skipped', skipReason }))) return false;
    const action = { label: t('actions.undo'), onPress: () => restore(id) };
    toast(t('today.skip.done', { name: outlet.name }), { action });
    return true;
  }
  return { skip, restore: () => restore(visit.id) };
}
