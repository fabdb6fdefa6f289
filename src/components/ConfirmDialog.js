import { Dialog } from './Dialog';

export function ConfirmDialog({ icon = 'alert-circle-outline', confirmLabel, onAnswer, ...dialog }) {
  const action = { label: confirmLabel, onPress: () => onAnswer(true) };
  return <Dialog icon={icon} action={action} onClose={() => onAnswer(false)} {...dialog} />;
}
