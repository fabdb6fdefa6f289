import { getStateFromPath } from '@react-navigation/native';
import { SIGN_IN } from '../../domain/signIn';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Gives each screen of a map its URL. A screen opened by its URL gets its `tab` under it, for Back to lead to. */
export function linkingFor({ tabs, screens }) {
  const config = tabs
    ? { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) } }
    : { initialRouteName: screens[0].name, screens: pathsOf(screens) };

  function stateFromPath(path) {
    const state = getStateFromPath(path, config);
    const opened = state?.routes.at(-1);
    const tab = screens.find(({ name }) => name === opened?.name)?.tab;
    return tab ? { ...state, routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, opened] } : state;
  }

  return {
    config,
    prefixes: ['shelfward://'],
    filter: (url) => !url.startsWith(SIGN_IN.phoneRedirectUri),
    getStateFromPath: stateFromPath,
  };
}
