import { useSyncExternalStore } from 'react';
import { createListeners } from '../utils/listeners';

// Each key of a search redraws every row that is mounted. So from a search field's focus until a list is scrolled, lists
// mount little more than what is in sight. Only one field has the focus, so one flag serves them all.

const SCREENS_WHILE_SEARCHING = 1.4;

const listeners = createListeners();
let isSearching = false;

export function noteSearching(value) {
  isSearching = value;
  listeners.notify();
}

function onScroll({ nativeEvent }) {
  if (nativeEvent.contentOffset.y > 0) noteSearching(false);
}

/** Props for a FlatList that otherwise keeps so many `screens` of rows mounted. */
export function useListWindow(screens = 5) {
  const narrow = useSyncExternalStore(listeners.subscribe, () => isSearching);
  return { windowSize: narrow ? SCREENS_WHILE_SEARCHING : screens, onScroll };
}
