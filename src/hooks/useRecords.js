import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../domain/calendar';
import { Problem } from '../../domain/errors';
import { newestFirst } from '../../domain/instants';
import { id as recordId } from '../../domain/schemas/common';
import { useDevice } from '../context/DeviceContext';
import { useFeedback } from '../context/FeedbackContext';
import { useFieldWork } from '../context/SyncContext';
import { errorText } from '../utils/errorText';
import { outageOf } from '../utils/outage';

// The agent's records, from memory. A record or list keeps its identity until it changes.

function useMemory(select) {
  const { memory } = useFieldWork().store;
  return useSyncExternalStore(memory.subscribe, () => select(memory));
}

export const useRecords = (kind) => useMemory((memory) => memory.table(kind).all());
export const useRecordMap = (kind) => useMemory((memory) => memory.table(kind).byId());
export const useRecord = (kind, id) => useMemory((memory) => memory.table(kind).get(id));
export const useRecordsBy = (kind, field, value) => useMemory((memory) => memory.table(kind).where(field, value));

/** The newest outbox entry of each record that the server has not taken, oldest first. */
export const useUnsent = () => useMemory((memory) => memory.unsent());

/** The organisation's `name`, `timeZone` and `currency`. Nothing before the first sync. */
export const useFieldOrg = () => useMemory((memory) => memory.contact()?.org);

export const usePhotoFiles = () => useFieldWork().store.photoFiles;

/** Today in the organisation's time zone, whatever the device's clock says. */
export function useFieldDay() {
  const { store, engine } = useFieldWork();
  const [day, setDay] = useState(store.today);
  useEffect(() => {
    const update = () => setDay(store.today());
    const timer = setInterval(update, MINUTE_MS);
    const unsubscribe = engine.subscribe(update);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [store, engine]);
  return day;
}

/** An outlet's `visits` and `orders` on this device, newest first. With a signal, colleagues' latest are fetched too. */
export function useOutletHistory(outletId) {
  const { engine, syncSoon } = useFieldWork();
  const visits = useRecordsBy('visit', 'outletId', outletId);
  const orders = useRecordsBy('order', 'outletId', outletId);

  useEffect(() => {
    if (!recordId.safeParse(outletId).success) return;
    engine.wantHistory(outletId);
    syncSoon();
  }, [engine, syncSoon, outletId]);

  return useMemo(
    () => ({
      visits: newestFirst(visits, (visit) => visit.checkInAt ?? visit.date),
      orders: newestFirst(orders, (order) => order.submittedAt ?? order.createdAt),
    }),
    [visits, orders],
  );
}

/** `pending` counts every unsent record, the `errors` among them too. `failure` is what stopped the last sync. */
export function useSyncStatus() {
  const { engine, syncNow } = useFieldWork();
  const { connected, ...status } = useSyncExternalStore(engine.subscribe, engine.getStatus);
  const pending = useMemory((memory) => memory.unsent().length);
  const errors = useMemory((memory) => memory.unsent().filter(({ error }) => error).length);
  return { ...status, pending, errors, outage: outageOf({ connected, error: status.failure }), syncNow };
}

/** Each write shows at once, and gives true when it is on disk, or false when it was undone and a toast has said why. */
export function useRecordWrites() {
  const { t } = useTranslation();
  const { store } = useFieldWork();
  const { haptics } = useDevice();
  const { toast } = useFeedback();

  return useMemo(() => {
    function tell(error) {
      haptics?.error();
      toast(errorText(t, error instanceof Problem ? error : new Problem('device_storage')), { tone: 'danger' });
      return false;
    }
    const told =
      (write) =>
      (...input) =>
        write(...input).then(() => true, tell);
    return {
      newId: store.newId,
      get: store.get,
      save: told(store.save),
      saveAll: told(store.saveAll),
      remove: told(store.remove),
      discard: told(store.discard),
      dismissLoss: told(store.dismissLoss),
    };
  }, [store, haptics, toast, t]);
}
