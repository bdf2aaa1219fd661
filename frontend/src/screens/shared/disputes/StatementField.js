import { FormField } from '../../../components/ui';
import { REQUIRED_TEXT } from '../../../utils/forms';

const MAX_STATEMENT_LENGTH = 2_000;

/** The required text of a statement or a decision. It takes the props of `FormField`. */
export default function StatementField(fieldProps) {
  return (
    <FormField multiline rules={REQUIRED_TEXT} maxLength={MAX_STATEMENT_LENGTH} {...fieldProps} />
  );
}
