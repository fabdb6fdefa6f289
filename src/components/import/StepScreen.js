import { StyleSheet, View } from 'react-native';
import { useFocusOnArrival } from '../../hooks/useFocusOnArrival';
import { Screen } from '../Screen';
import { WizardProgress } from '../WizardProgress';

const STEPS = ['file', 'format', 'preview'];

/** The Screen of one `step` of loading a file. It takes the keyboard's focus, which went with the step before. */
export function StepScreen({ step, children, ...screen }) {
  return (
    <View ref={useFocusOnArrival()} style={styles.fill}>
      <Screen back {...screen}>
        {step && <WizardProgress step={STEPS.indexOf(step) + 1} steps={STEPS.length} />}
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
