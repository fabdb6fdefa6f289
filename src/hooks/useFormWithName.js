import { useEffect } from 'react';
import { useMe } from './useAccount';
import { useSchemaForm } from './useSchemaForm';

/** A form whose `field` starts as the signed-in person's name once that is known, unless they have typed one by then. */
export function useFormWithName(schema, field, otherValues) {
  const name = useMe().data?.name ?? '';
  const form = useSchemaForm(schema, { ...otherValues, [field]: name });
  useEffect(() => {
    if (name && !form.getValues(field)) form.setValue(field, name);
  }, [form, field, name]);
  return form;
}
