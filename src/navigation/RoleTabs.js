import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLayout } from '../hooks/useLayout';
import { BottomBar } from './BottomBar';
import { HiddenWhenAway } from './HiddenWhenAway';
import { withParamHistory } from './paramHistory';
import { Sidebar } from './Sidebar';

const Tabs = createBottomTabNavigator();

export function RoleTabs({ tabs }) {
  const { isDesktop } = useLayout();
  const Bar = isDesktop ? Sidebar : BottomBar;

  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={withParamHistory}
      screenOptions={{ headerShown: false, tabBarPosition: isDesktop ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <HiddenWhenAway>{children}</HiddenWhenAway>}
      tabBar={({ state, navigation }) => (
        <Bar
          tabs={tabs}
          current={state.routes[state.index].name}
          onOpen={(name) => navigation.navigate(name, undefined, { merge: true })}
        />
      )}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
