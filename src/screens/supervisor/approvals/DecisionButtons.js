import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { useNextStep } from '../../../hooks/useApprovals';
import { RejectDialog } from './RejectDialog';

/** The buttons of an order that has a next step, for a Row. `small` suits a card in a list. */
export function DecisionButtons({ order, small, onDone }) {
  const { t } = useTranslation();
  const [rejecting, setRejecting] = useState(false);
  const step = useNextStep(order, onDone);
  const waiting = order.state === 'submitted';

  return (
    <>
      {waiting && (
        <Button
          small={small}
          variant="dangerQuiet"
          label={t('approvals.actions.reject')}
          onPress={() => setRejecting(true)}
          style={!small && styles.lesser}
        />
      )}
      <Button
        small={small}
        label={t(waiting ? 'approvals.actions.approve' : 'approvals.actions.deliver')}
        style={!small && styles.main}
        {...step}
      />
      {rejecting && <RejectDialog order={order} onDone={onDone} onClose={() => setRejecting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  lesser: { flex: 1 },
  main: { flex: 2 },
});
