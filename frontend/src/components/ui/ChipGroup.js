import Chip from './Chip';
import FieldFrame from './FieldFrame';
import Row from './Row';

/** A single choice among `options`, each `{ value, label }`. */
export default function ChipGroup({ label, hint, error, options, value, onChange }) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row role="radiogroup" aria-label={label} wrap gap="sm">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
