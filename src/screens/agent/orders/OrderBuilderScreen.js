import { useState } from 'react';
import { useRecord } from '../../../hooks/useRecords';
import { OrderBuilder } from './OrderBuilder';
import { OrderScreen } from './OrderScreen';

/** An order that is no longer a draft, reached by the browser's history, is shown and cannot be changed. */
export function OrderBuilderScreen({ route, navigation }) {
  const { id, visitId } = route.params;
  const order = useRecord('order', id);
  const visit = useRecord('visit', visitId);
  const [submitting, setSubmitting] = useState(false);

  const editable = order ? order.state === 'draft' || submitting : visit?.mine;
  if (!editable) return <OrderScreen route={route} navigation={navigation} />;
  const outletId = (order ?? visit).outletId;
  return <OrderBuilder key={id} {...{ id, visitId, outletId, submitting }} onSubmitting={setSubmitting} />;
}
