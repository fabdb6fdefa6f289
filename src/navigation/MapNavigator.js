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

export function MapNavigator({ map }) {
  const { t } = useTranslation();
  const { role, returnTo } = useSession();
  const linking = useMemo(() => linkingFor(map), [map]);

  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      initialState={role && returnTo ? (linking.getStateFromPath(returnTo) ?? FIRST_TAB) : undefined}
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
