import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { useNextStep } from '../../../hooks/useApprovals';

/**
 * The buttons of an order that has a next step, for a Row. `small` suits a card in a list. `onReject` is given the props
 * of a RejectDialog, which has to outlast these buttons when the layout changes.
 */
export function DecisionButtons({ order, small, onDone, onReject }) {
  const { t } = useTranslation();
  const step = useNextStep(order, onDone);
  const waiting = order.state === 'submitted';

  return (
    <>
      {waiting && (
        <Button
          small={small}
          variant="dangerQuiet"
          label={t('approvals.actions.reject')}
          onPress={() => onReject({ order, onDone })}
          style={!small && styles.lesser}
        />
      )}
      <Button
        small={small}
        label={t(waiting ? 'approvals.actions.approve' : 'approvals.actions.deliver')}
        style={!small && styles.main}
        {...step}
      />
    </>
  );
}

const styles = StyleSheet.create({
  lesser: { flex: 1 },
  main: { flex: 2 },
});
