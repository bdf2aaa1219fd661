import { useController } from 'react-hook-form';
import { getFieldErrorMessage } from '../../utils/errorMessages';
import TextField from './TextField';

/**
 * Binds a control to react-hook-form, so that a keystroke re-renders only this field.
 *
 *   <FormField control={form.control} name="make" rules={REQUIRED_TEXT} label={label} />
 *   <FormField as={DateField} control={form.control} name="expiresOn" label={label} />
 */
export default function FormField({
  as: Control = TextField,
  control,
  name,
  rules,
  ...controlProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <Control
      ref={ref}
      value={value}
      error={error && getFieldErrorMessage(error.message)}
      onChange={onChange}
      onBlur={onBlur}
      {...controlProps}
    />
  );
}
