import { useRef, useState } from 'react';
import { Platform } from 'react-native';

const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/**
 * Makes a group of radios one stop for Tab, at the option that `isChosen`, and lets the arrow keys move within it.
 * Choosing is left to Space and Enter, since a choice may save, open a search or close its sheet.
 * Gives a function from an option's index to its props.
 */
export function useRadioKeys(options, isChosen) {
  const views = useRef([]);
  const [focused, setFocused] = useState(null);
  const enabled = options.flatMap(({ disabled }, index) => (disabled ? [] : index));
  const entry = enabled.find((index) => isChosen?.(options[index])) ?? enabled[0];
  const stop = enabled.includes(focused) ? focused : entry;

  function move(event, from) {
    if (!STEPS[event.key] || event.altKey || event.metaKey) return;
    event.preventDefault();
    const next = enabled.at((enabled.indexOf(from) + STEPS[event.key]) % enabled.length);
    // The far end of a long list is not drawn.
    views.current[next]?.focus();
  }

  // A phone's views hear no keys, so there each radio stays a stop.
  return (index) =>
    Platform.OS === 'web' && {
      ref(view) {
        views.current[index] = view;
      },
      tabIndex: index === stop ? 0 : -1,
      onFocus: () => setFocused(index),
      onBlur: () => setFocused(null),
      onKeyDown: (event) => move(event, index),
    };
}
