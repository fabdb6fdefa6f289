import { useRef, useState } from 'react';
import { Platform } from 'react-native';

const STEPS = { ArrowLeft: [0, -1], ArrowRight: [0, 1], ArrowUp: [-1, 0], ArrowDown: [1, 0] };

const isAt = (place, [row, column]) => place?.[0] === row && place[1] === column;

function nextInGrid(places, [row, column], [down, across]) {
  const ahead = places.filter((to) => Math.sign(to[0] - row) === down && Math.sign(to[1] - column) === across);
  return ahead.at(down + across > 0 ? 0 : -1);
}

const nextInRing = (places, from, [down, across]) =>
  places.at((places.findIndex((place) => isAt(place, from)) + down + across) % places.length);

/**
 * Makes many targets one stop for Tab, among which the arrow keys move. `targets[row][column]` says where there is one.
 * Tab enters at `entry` or, with none, where it left. In a `ring` every arrow goes on or back, and the ends meet.
 * Gives a function from a target's row and column to its props.
 */
export function useArrowKeys(targets, { entry, ring } = {}) {
  const views = useRef({});
  const [reached, setReached] = useState(null);
  const isTarget = (place) => Boolean(place && targets[place[0]]?.[place[1]]);
  const places = targets.flatMap((line, row) => line.map((_, column) => [row, column])).filter(isTarget);
  const stop = [reached, entry].find(isTarget) ?? places[0];

  function move(event, from) {
    if (!STEPS[event.key] || event.altKey || event.metaKey) return;
    const next = (ring ? nextInRing : nextInGrid)(places, from, STEPS[event.key]);
    // The far end of a long list is not drawn.
    const view = views.current[next];
    if (!view) return;
    event.preventDefault();
    view.focus();
    setReached(next);
  }

  // A phone's views hear no keys, so there each target stays a stop.
  return (...place) =>
    Platform.OS === 'web' && {
      ref(view) {
        views.current[place] = view;
      },
      tabIndex: isAt(stop, place) ? 0 : -1,
      onBlur: entry && (() => setReached(null)),
      onKeyDown: (event) => move(event, place),
    };
}
