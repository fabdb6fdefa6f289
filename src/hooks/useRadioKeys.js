import { useArrowKeys } from './useArrowKeys';

/**
 * Gives a function from a radio's index to the props that make its group one stop for Tab, at the option that
 * `isChosen`. Choosing is left to Space and Enter, since a choice may save, open a search or close its sheet.
 */
export function useRadioKeys(options, isChosen = () => false) {
  const keysAt = useArrowKeys([options.map(({ disabled }) => !disabled)], {
    entry: [0, options.findIndex(isChosen)],
    ring: true,
  });
  return (index) => keysAt(0, index);
}
