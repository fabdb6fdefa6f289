import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { useLayout } from '../../../hooks/useLayout';
import { AddProductSheet } from './AddProductSheet';
import { EditorFooter } from './EditorFooter';
import { EditorLines } from './EditorLines';
import { supplierNameOf } from './supplierName';
import { useOrderEdits } from './useOrderEdits';

/** One supplier's order while it can still be changed: a suggestion, or with `isDraft` a saved draft. */
export function OrderEditor({ id, supplier, lines, currency, isDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const edits = useOrderEdits(id, supplier, lines);
  const [adding, setAdding] = useState(false);
  const [start, setStart] = useState(0);
  const count = edits.entries.length;
  const route = t(supplier.linkId ? 'procurement.buy.linked' : 'procurement.buy.private');
  const whyEmpty = t(lines.length > 0 ? 'procurement.buy.allRemoved' : 'procurement.buy.nothingLow');
  const openDraft = () => navigation.navigate('PurchaseOrder', { id: supplier.draftId });

  function add(product) {
    edits.changes.add(product);
    setStart(0);
  }

  const tools = (
    <>
      {edits.isEdited && (
        <Button
          small
          variant="quiet"
          icon="arrow-undo-outline"
          iconOnly={isPhone}
          label={t('procurement.editor.reset')}
          onPress={edits.reset}
        />
      )}
      <Button
        small
        variant="quiet"
        icon="add"
        iconOnly={isPhone}
        label={t('procurement.editor.add')}
        onPress={() => setAdding(true)}
      />
    </>
  );

  return (
    <Card title={supplierNameOf(t, supplier)} note={count > 0 ? route : whyEmpty} action={tools}>
      {supplier.draftId && (
        <Notice
          message={t('procurement.buy.hasDraft')}
          action={{ label: t('procurement.buy.openDraft'), onPress: openDraft }}
        />
      )}
      {count > 0 && (
        <>
          <EditorLines edits={edits} currency={currency} start={start} onTurn={setStart} />
          <EditorFooter {...{ id, edits, currency, isDraft }} />
        </>
      )}
      {adding && (
        <AddProductSheet supplier={supplier} entries={edits.entries} onAdd={add} onClose={() => setAdding(false)} />
      )}
    </Card>
  );
}
