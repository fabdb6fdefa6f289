import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { summariseLines } from '../../../../domain/procurement';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { purchaseName } from '../../../components/purchase/purchaseName';
import { PurchaseTotal } from '../../../components/purchase/PurchaseTotal';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import { useCompanyPrompt } from '../../../hooks/useCompanyPrompt';
import { useLayout } from '../../../hooks/useLayout';
import { usePlacePurchase } from '../../../hooks/useProcurement';
import { ruleAbove, space } from '../../../styles/theme';
import { toLines } from '../../../utils/typedQty';
import { EntryProblem } from './EntryProblem';

export function EditorFooter({ id, edits, currency, isDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const { isPhone } = useLayout();
  const onError = useCompanyPrompt();
  const place = usePlacePurchase(id);
  const wrong = edits.entries.find(({ problem }) => problem);
  const ordered = edits.entries.filter(({ value }) => value > 0);
  const summary = summariseLines(
    ordered.map(({ value, product }) => ({ qty: value, price: product.price, receivedQty: 0 })),
  );

  function onSuccess(order) {
    const open = () => navigation.navigate('PurchaseOrder', { id });
    const action = isDraft ? undefined : { label: t('procurement.editor.open'), onPress: open };
    const names = { name: purchaseName(t, order), supplier: order.supplierName };
    edits.reset();
    if (!order.number) toast(t('procurement.editor.saved'), { action });
    else if (order.linkId) toast(t('procurement.editor.sent', names), { action });
    else {
      // Nothing has reached a supplier who is not linked, so the way to the PDF opens at once.
      toast(t('procurement.editor.ready', names));
      open();
    }
  }

  const submit = (send) => ({
    small: true,
    disabled: Boolean(wrong) || ordered.length === 0,
    busy: place.isPending && place.variables.send === send,
    onPress: () => place.mutate({ lines: toLines(ordered), send }, { onSuccess, onError }),
    style: isPhone && styles.grow,
  });

  return (
    <Column gap="md" style={styles.footer}>
      {wrong && <EntryProblem entry={wrong} />}
      <Row wrap gap="md">
        <Row wrap style={styles.sums}>
          <Button
            small
            variant="secondary"
            icon="cube-outline"
            label={t('procurement.editor.round')}
            disabled={!edits.hasLooseUnits}
            onPress={edits.roundToCases}
          />
          <Column align="flex-end" style={styles.total}>
            <PurchaseTotal order={{ ...summary, currency }} variant="section" />
            <Text variant="caption" color="secondary">
              {t('procurement.buy.products', { count: ordered.length })}
            </Text>
          </Column>
        </Row>
        <Row style={isPhone && styles.wide}>
          <Button variant="secondary" label={t('procurement.editor.saveDraft')} {...submit(false)} />
          <Button icon="paper-plane-outline" label={t('procurement.editor.send')} {...submit(true)} />
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { ...ruleAbove, paddingTop: space.md },
  sums: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  total: { flexGrow: 1 },
  wide: { width: '100%' },
  grow: { flex: 1 },
});
