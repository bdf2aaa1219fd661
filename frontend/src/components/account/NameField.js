import { useTranslation } from '../../i18n';
import { TextField } from '../ui';

/** A `TextField` with the keyboard and autofill of the user's own name. */
export default function NameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('accounts.yourName')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={80}
      {...fieldProps}
    />
  );
}
