import { isPlaced } from '../../../../domain/geo';
import { colors } from '../../../styles/theme';
import { initialsOf } from '../../../utils/format';
import { positionText } from './wording';

const FACES = {
  planned: { color: colors.accent, hollow: true },
  inProgress: { color: colors.accent },
  done: { color: colors.success },
  skipped: { color: colors.warning },
  missed: { color: colors.danger, hollow: true },
};

export const agentPin = (t, agent, color) => ({
  ...agent.position,
  id: agent.id,
  label: agent.name,
  description: `${agent.name}: ${positionText(t, agent)}`,
  text: initialsOf(agent.name),
  color,
  raised: true,
});

export const offsitePin = (t, { id, checkInLat: lat, checkInLng: lng }) => ({
  id,
  lat,
  lng,
  label: t('team.map.offsite'),
  text: t('team.map.offsiteMark'),
  color: colors.warning,
  hollow: true,
});

export const stopFace = (t, { planned, status }, index) => ({
  ...FACES[status],
  text: planned ? String(index + 1) : t('team.visit.unplannedMark'),
});

/** A day's stops as a map's `pins` and `lines`. The way back to the first stop is dashed. */
export function drawRoute(t, stops) {
  const points = stops.filter((stop) => stop.planned && isPlaced(stop));
  const wayBack = points.length > 2 ? [points[points.length - 1], points[0]] : [];
  return {
    label: t('team.map.route'),
    empty: t('team.map.noStops'),
    pins: stops.map((stop, index) => {
      const { id, lat, lng, name, planned } = stop;
      const status = t(`visit.statuses.${stop.status}`);
      const description = planned ? t('team.map.stop', { number: index + 1, name, status }) : `${name}: ${status}`;
      return { id, lat, lng, label: name, description, ...stopFace(t, stop, index) };
    }),
    lines: [
      { id: 'route', points, color: colors.accent },
      { id: 'back', points: wayBack, color: colors.accent, dashed: true },
    ],
  };
}
