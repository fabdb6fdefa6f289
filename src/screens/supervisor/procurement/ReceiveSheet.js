import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { sum } from '../../../../domain/lists';
import { outstandingQty } from '../../../../domain/procurement';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import { useReceivePurchase } from '../../../hooks/useProcurement';
import { ruleAbove, space } from '../../../styles/theme';
import { readQty, toLines } from '../../../utils/typedQty';
import { EntryProblem } from './EntryProblem';
import { QtyCell } from './QtyCell';
import { useQtyFocus } from './useQtyFocus';

const FEW_LINES = 5;

function entryFor(line, text) {
  const maximum = outstandingQty(line);
  const entry = {
    productId: line.productId,
    product: line,
    ...(text === undefined ? { value: maximum } : readQty(text)),
  };
  return entry.value > maximum ? { ...entry, problem: { code: 'too_big', details: { maximum } } } : entry;
}

/** Records a delivery. It starts from all that is still to come, so a full one takes a single press. */
export function ReceiveSheet({ order, onClose }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const receive = useReceivePurchase(order);
  const [texts, setTexts] = useState({});
  const entries = order.lines.filter(outstandingQty).map((line) => entryFor(line, texts[line.productId]));
  const isShort = entries.length <= FEW_LINES;
  const focus = useQtyFocus(entries);
  const wrong = entries.find(({ problem }) => problem);
  const lines = toLines(entries);
  const count = sum(lines.map(({ qty }) => qty));

  const type = (productId, text) => setTexts({ ...texts, [productId]: text });
  const clearOrFill = () =>
    setTexts(count > 0 ? Object.fromEntries(entries.map(({ productId }) => [productId, ''])) : {});

  function onSuccess() {
    toast(t('procurement.receipt.done', { count }));
    onClose();
  }

  function renderLine({ item: entry }) {
    const { name, sku } = entry.product;
    return (
      <Row key={entry.productId} gap="md" justify="space-between" style={styles.line}>
        <NameWithDetail
          name={name}
          lines={4}
          detail={t('procurement.receipt.toCome', { sku, count: outstandingQty(entry.product) })}
        />
        <QtyCell label={t('procurement.receipt.qty', { sku })} entry={entry} focus={focus} onType={type} />
      </Row>
    );
  }

  const footer = (
    <>
      {wrong ? <EntryProblem entry={wrong} /> : <ErrorNotice error={receive.error} />}
      <Button
        label={t('procurement.receipt.submit', { count })}
        disabled={Boolean(wrong) || count === 0}
        busy={receive.isPending}
        onPress={() => receive.mutate(lines, { onSuccess })}
      />
      {/* At the foot, where a second tap on the button that opened this sheet lands. */}
      <Button variant="secondary" label={t('actions.cancel')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('procurement.receipt.title')} scroll={isShort} holdOpen footer={footer} onClose={onClose}>
      <Row justify="space-between">
        <Text variant="small" color="secondary">
          {t('procurement.receipt.hint')}
        </Text>
        <Button
          small
          variant="quiet"
          label={t(count > 0 ? 'procurement.receipt.clear' : 'procurement.receipt.fill')}
          onPress={clearOrFill}
        />
      </Row>
      {isShort ? (
        <View>{entries.map((item) => renderLine({ item }))}</View>
      ) : (
        <FlatList
          data={entries}
          keyExtractor={({ productId }) => productId}
          renderItem={renderLine}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          removeClippedSubviews={false}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { ...ruleAbove, paddingVertical: space.sm },
});
