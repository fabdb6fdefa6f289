import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { SkipLink } from '../../../components/SkipLink';
import { useFeedback } from '../../../context/FeedbackContext';
import { useLayout } from '../../../hooks/useLayout';
import { useOrderDraft } from '../../../hooks/useOrderDraft';
import { useOutletRange } from '../../../hooks/useOutletRange';
import { useFieldOrg, useRecord } from '../../../hooks/useRecords';
import { formatMoney } from '../../../utils/format';
import { DraftFooter } from './DraftFooter';
import { DraftLines } from './DraftLines';
import { NoCatalogue } from './NoCatalogue';
import { OrderBar } from './OrderBar';
import { OrderPanel } from './OrderPanel';
import { ProductList } from './ProductList';
import { ScanSheet } from './ScanSheet';
import { UnitSegments } from './UnitSegments';
import { useRepeat } from './useRepeat';
import { useSkipToOrder } from './useSkipToOrder';

export function OrderBuilder({ id, visitId, outletId, submitting, onSubmitting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const { toast } = useFeedback();
  const { currency } = useFieldOrg();
  const outlet = useRecord('outlet', outletId);
  const draft = useOrderDraft({ id, visitId });
  const range = useOutletRange(outletId, draft.lines.length > 0);
  const repeat = useRepeat(range.lastOrder, draft);
  const [unit, setUnit] = useState(range.unit);
  const [sheet, setSheet] = useState(null);
  const { panelRef, submitRef, skip, skipOnShortcut } = useSkipToOrder(draft.lines.length > 0);

  // All that a product's row needs beside its own quantity, in one object that a tap does not change.
  const till = useMemo(() => ({ ...draft.edit, unit, currency }), [draft.edit, unit, currency]);
  const scan = () => setSheet('scan');
  const close = () => setSheet(null);

  function leave() {
    close();
    navigation.goBack();
  }

  async function submit() {
    onSubmitting(true);
    close();
    if (!(await draft.submit())) return onSubmitting(false);
    toast(t('orders.submitted', { total: formatMoney(draft.total, currency) }));
    navigation.goBack();
  }

  const header = { back: true, title: t('orders.builder.title'), subtitle: outlet?.name };
  if (range.products.length === 0 && draft.lines.length === 0) {
    return (
      <Screen {...header}>
        <NoCatalogue />
      </Screen>
    );
  }

  const lines = <DraftLines draft={draft} till={till} repeat={repeat} />;
  const footer = <DraftFooter {...{ draft, currency, submitting, submitRef }} onSubmit={submit} onLeave={leave} />;

  return (
    <Screen {...header} scroll={false} actions={<UnitSegments value={unit} onChange={setUnit} />}>
      <Row grow gap="gutter" align="stretch" onKeyDownCapture={skipOnShortcut}>
        {!isPhone && <SkipLink label={t('orders.builder.skip')} onPress={skip} />}
        <ProductList range={range} draft={draft} till={till} onScan={isPhone ? undefined : scan} />
        {!isPhone && (
          <OrderPanel ref={panelRef} lineCount={draft.lines.length} footer={footer}>
            {lines}
          </OrderPanel>
        )}
      </Row>
      {isPhone && <OrderBar {...{ draft, currency, repeat }} onScan={scan} onReview={() => setSheet('review')} />}
      {sheet === 'review' && (
        <Sheet title={t('orders.builder.reviewTitle')} scroll={false} footer={footer} onClose={close}>
          {lines}
        </Sheet>
      )}
      {sheet === 'scan' && <ScanSheet quantities={draft.quantities} usual={range.usual} till={till} onClose={close} />}
    </Screen>
  );
}
