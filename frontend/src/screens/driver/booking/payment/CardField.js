import { TextField } from '../../../../components/ui';

/** A numeric `TextField` that passes each change through `formatText`. */
export default function CardField({ formatText, onChange, ...fieldProps }) {
  return (
    <TextField
      isMono
      inputMode="numeric"
      autoCorrect={false}
      onChange={(text) => onChange(formatText(text))}
      {...fieldProps}
    />
  );
}
