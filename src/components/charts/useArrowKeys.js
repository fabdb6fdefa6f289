import { useRef, useState } from 'react';
import { Platform } from 'react-native';

const STEPS = { ArrowLeft: [0, -1], ArrowRight: [0, 1], ArrowUp: [-1, 0], ArrowDown: [1, 0] };

/**
 * Makes a chart's many targets one stop for Tab, among which the arrow keys move. `targets[row][column]` says where
 * there is one. Gives a function from a target's row and column to its props.
 */
export function useArrowKeys(targets) {
  const views = useRef({});
  const [reached, setReached] = useState([]);
  const isTarget = ([row, column]) => Boolean(targets[row]?.[column]);
  const places = targets.flatMap((line, row) => line.map((_, column) => [row, column])).filter(isTarget);
  const stop = isTarget(reached) ? reached : places[0];

  function move(event, row, column) {
    if (!STEPS[event.key] || event.altKey || event.metaKey) return;
    const [down, across] = STEPS[event.key];
    const ahead = places.filter((to) => Math.sign(to[0] - row) === down && Math.sign(to[1] - column) === across);
    const next = ahead.at(down + across > 0 ? 0 : -1);
    if (!next) return;
    event.preventDefault();
    setReached(next);
    views.current[next].focus();
  }

  // A phone's views hear no keys, so there each target stays a stop.
  return (row, column) =>
    Platform.OS === 'web' && {
      ref(view) {
        views.current[[row, column]] = view;
      },
      tabIndex: stop?.[0] === row && stop[1] === column ? 0 : -1,
      onKeyDown: (event) => move(event, row, column),
    };
}
