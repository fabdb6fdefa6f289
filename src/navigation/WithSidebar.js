import { StyleSheet, View } from 'react-native';
import { useFocusOnArrival } from '../hooks/useFocusOnArrival';
import { useFocusReturn } from '../hooks/useFocusReturn';
import { useLayout } from '../hooks/useLayout';
import { Sidebar } from './Sidebar';

/** Keeps the sidebar beside a detail screen on a desktop. The tabs draw their own. */
export function WithSidebar({ map, route, navigation, children }) {
  const { isDesktop } = useLayout();
  const screenRef = useFocusOnArrival();
  useFocusReturn();
  const screen = map.screens.find(({ name }) => name === route.name);
  const openTab = (name) => navigation.popTo('Tabs', { screen: name, merge: true });

  return (
    <View style={styles.frame}>
      {isDesktop && map.tabs && screen && <Sidebar tabs={map.tabs} current={screen.tab} onOpen={openTab} />}
      <View ref={screenRef} style={styles.screen}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screen: { flex: 1 },
});
