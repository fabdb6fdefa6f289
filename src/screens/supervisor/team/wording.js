import { addDays } from '../../../../domain/calendar';
import { roundTripM } from '../../../../domain/route';
import { teamPhotoPath } from '../../../hooks/useTeam';
import { formatAge, formatDay, formatDayName, formatInstant, formatMetres, joinFacts } from '../../../utils/format';

export const positionText = (t, { position }) =>
  position ? t('team.agent.position', { age: formatAge(position.at) }) : t('team.agent.noPosition');

export const syncText = (t, { syncedAt }) =>
  syncedAt ? t('team.agent.synced', { age: formatAge(syncedAt) }) : t('team.agent.neverSynced');

export function activityText(t, { active, visiting, planned, done, skipped, unplanned }) {
  if (!active) return t('team.agent.former');
  if (visiting) return t('team.agent.at', { outlet: visiting });
  if (planned === 0) return t('team.agent.activity.free');
  if (done + skipped === planned) return t('team.agent.activity.finished');
  return t(done + skipped + unplanned > 0 ? 'team.agent.activity.moving' : 'team.agent.activity.waiting');
}

export function routeSummary(t, stops) {
  const metres = roundTripM(stops);
  return joinFacts(
    t('team.stops', { count: stops.length }),
    metres > 0 && t('team.roundTrip', { length: formatMetres(metres) }),
  );
}

/** What texts about a weekly repeat are filled with. */
export const weeksAfter = (date, count) => ({
  count,
  weekday: formatDayName(date, 'long'),
  day: formatDay(addDays(date, 7 * count)),
});

/** A photo as a PhotoGrid and its viewer take it. */
export const captioned = (t, photo) => ({
  path: teamPhotoPath(photo.id),
  title: photo.category,
  details: [photo.outlet, photo.chain ?? t('team.photos.noChain'), formatInstant(photo.takenAt)],
});
