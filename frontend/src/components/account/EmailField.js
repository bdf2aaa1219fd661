import { useTranslation } from '../../i18n';
import { TextField } from '../ui';

/** A `TextField` with the keyboard and autofill of an email address. */
export default function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('accounts.email')}
      placeholder={t('accounts.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
      {...fieldProps}
    />
  );
}
