import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { colors } from '../styles/theme';
import { joinFacts } from '../utils/format';
import { linkingFor } from './linking';
import { RoleTabs } from './RoleTabs';
import { WithSidebar } from './WithSidebar';

const Stack = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page } };
// In a browser a card scrolls only if it is held to the window's height.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const FIRST_TAB = { routes: [{ name: 'Tabs' }] };

/** Where the address `returnTo` leads. With no role yet, the first screen takes its params, which may name an invitation. */
function openingState({ tabs, screens }, linking, returnTo) {
  const state = linking.getStateFromPath(returnTo);
  if (tabs) return state ?? FIRST_TAB;
  return { routes: [{ name: screens[0].name, params: state?.routes.at(-1).params }] };
}

export function MapNavigator({ map }) {
  const { t } = useTranslation();
  const { returnTo } = useSession();
  const linking = useMemo(() => linkingFor(map), [map]);

  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      initialState={returnTo ? openingState(map, linking, returnTo) : undefined}
      documentTitle={{ formatter: (options) => joinFacts(options?.title, t('appName')) }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={(screen) => <WithSidebar map={map} {...screen} />}>
        {map.tabs && <Stack.Screen name="Tabs">{() => <RoleTabs tabs={map.tabs} />}</Stack.Screen>}
        {map.screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
