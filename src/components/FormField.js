import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Ties a control (`as`: TextField, Select or RadioList) to the field `name` of a form from useSchemaForm. */
export function FormField({ form, name, as: Control = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return <Control {...field} error={fieldState.error?.message} {...props} />;
}
