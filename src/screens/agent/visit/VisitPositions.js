import { useVisitPositions } from '../../../hooks/useVisit';

/** Stands beside the agent's screens, so that a visit's positions are recorded whichever of them is open. */
export function VisitPositions() {
  useVisitPositions();
  return null;
}
