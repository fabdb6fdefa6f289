import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/**
 * Ties a control (`as`: TextField, Select or RadioList) to the field `name` of a form from useSchemaForm. `deps` names
 * the fields whose errors a change to this one can bring or clear.
 */
export function FormField({ form, name, deps, as: Control = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name, rules: { deps } });
  return <Control {...field} error={fieldState.error?.message} {...props} />;
}
