import { useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useFocusOnArrival } from '../hooks/useFocusOnArrival';

/** Tabs stay mounted behind one another, where a browser's Tab key would still reach their controls. */
export function HiddenWhenAway({ children }) {
  const { key } = useRoute();
  const inFront = useNavigationState((state) => state.routes[state.index].key === key);
  const screenRef = useFocusOnArrival();
  return (
    <View ref={screenRef} style={inFront ? styles.shown : styles.hidden}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
