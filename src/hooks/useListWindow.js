import { useSyncExternalStore } from 'react';

// Each key of a search redraws every row that is mounted. So from a search field's focus until a list is scrolled, lists
// mount little more than what is in sight. Only one field has the focus, so one flag serves them all.

const SCREENS_WHILE_SEARCHING = 1.4;

const listeners = new Set();
let isSearching = false;

export function noteSearching(value) {
  isSearching = value;
  for (const listener of listeners) listener();
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function onScroll({ nativeEvent }) {
  if (nativeEvent.contentOffset.y > 0) noteSearching(false);
}

/** Props for a FlatList that otherwise keeps so many `screens` of rows mounted. */
export function useListWindow(screens = 5) {
  const narrow = useSyncExternalStore(subscribe, () => isSearching);
  return { windowSize: narrow ? SCREENS_WHILE_SEARCHING : screens, onScroll };
}
