import { WizardProgress } from '../WizardProgress';

const STEPS = ['file', 'format', 'preview'];

export const StepCount = ({ step }) => <WizardProgress step={STEPS.indexOf(step) + 1} steps={STEPS.length} />;
