import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { stepOf } from '../../../../domain/orderDraft';
import { typedQuantity } from '../../../../domain/schemas/orderDraft';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { NumberField } from '../../../components/NumberField';
import { Sheet } from '../../../components/Sheet';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { UnitSegments } from './UnitSegments';

const WIDTH = 440;

export function QuantityDialog({ product, count, firstUnit, till, onClose }) {
  const { t } = useTranslation();
  const [unit, setUnit] = useState(firstUnit);
  const step = stepOf(product, unit);
  const form = useSchemaForm(typedQuantity(step), { count: count || null });
  const typed = useWatch({ control: form.control, name: 'count' });

  function countIn(chosen) {
    setUnit(chosen);
    // The most that a line holds is another number now.
    form.clearErrors();
  }

  const submit = form.handleSubmit((values) => {
    onClose();
    till.setQty(product, values.count * step);
  });
  const inUnits = step > 1 && typed > 0 && t('orders.quantity.inUnits', { cases: typed, step, count: typed * step });

  return (
    <Sheet
      title={t('orders.quantity.title')}
      width={WIDTH}
      footer={<Button label={t('orders.quantity.set')} onPress={submit} />}
      holdOpen={form.formState.isDirty}
      onClose={onClose}
    >
      <NameWithDetail name={product.name} detail={product.sku} lines={4} />
      {product.unitsPerCase > 1 && <UnitSegments value={unit} onChange={countIn} />}
      <FormField
        form={form}
        name="count"
        as={NumberField}
        label={t(`orders.quantity.${unit}`)}
        hint={inUnits || t('orders.quantity.zero')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
