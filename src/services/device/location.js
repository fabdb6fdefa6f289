import * as Location from 'expo-location';
import { FIX_WAIT_MS, judgeCheckIn, OFFSITE_LIMIT_M } from '../../../domain/visits';

// `maximumAge` is for browsers, where expo-location would otherwise accept a position of any age.
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0, mayShowUserSettingsDialog: false };
const NO_FIX = { problem: 'noFix' };

async function readFix() {
  const { coords } = await Location.getCurrentPositionAsync(FRESH);
  return { position: { lat: coords.latitude, lng: coords.longitude }, errorM: coords.accuracy ?? 0 };
}

/** Gives `{position}`, or `{problem}` as `explain(error)` names it, or 'noFix' once the wait is over. */
export async function findPosition(expected, explain = () => 'noFix') {
  let best;
  async function search() {
    best = await readFix();
    // A first fix indoors is often rough. One whose error alone may have put the agent off site is taken again.
    const beyond = judgeCheckIn(best.position, expected).distanceM - OFFSITE_LIMIT_M;
    if (beyond <= 0 || beyond >= best.errorM) return;
    const second = await readFix();
    if (second.errorM < best.errorM) best = second;
  }

  let timer;
  const patience = new Promise((resolve) => (timer = setTimeout(resolve, FIX_WAIT_MS)));
  const problem = await Promise.race([search().catch(explain), patience]).finally(() => clearTimeout(timer));
  if (best) return { position: best.position };
  return problem ? { problem } : NO_FIX;
}
