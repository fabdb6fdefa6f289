import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../utils/format';

export function DraftFooter({ draft: { lines, total }, currency, submitting, submitRef, onSubmit, onLeave }) {
  const { t } = useTranslation();
  const empty = lines.length === 0;
  return (
    <>
      <Row wrap justify="space-between" aria-live="polite">
        <Text variant="row">{t('orders.total')}</Text>
        <Text variant="title">{formatMoney(total, currency)}</Text>
      </Row>
      <Button
        ref={submitRef}
        label={t('orders.builder.submit')}
        disabled={empty}
        busy={submitting}
        onPress={onSubmit}
      />
      <Button small variant="quiet" label={t('orders.builder.keep')} disabled={empty} onPress={onLeave} />
    </>
  );
}
