import { StyleSheet } from 'react-native';
import { isTransientError } from '../api/ApiError';
import { usePostcode } from '../hooks/postcodeHooks';
import { useTranslation } from '../i18n';
import { getErrorMessage, getFieldErrorMessage } from '../utils/errorMessages';
import { Badge, Spinner, TextField } from './ui';

function getLookupErrorMessage({ data, error }) {
  if (data || !error) return undefined;
  return isTransientError(error)
    ? getErrorMessage(error)
    : getFieldErrorMessage('unknown_postcode');
}

/** A postcode with its city: <PostcodeField value={text} onChange={setText} error={message} /> */
export default function PostcodeField({ value, error, ...fieldProps }) {
  const { t } = useTranslation();
  const lookup = usePostcode(value);
  const cityBadge = lookup.data && (
    <Badge tone="success" icon="checkmark" label={lookup.data.city} style={styles.city} />
  );
  return (
    <TextField
      label={t('location.postcode')}
      value={value}
      error={getLookupErrorMessage(lookup) ?? error}
      right={lookup.isLoading ? <Spinner /> : cityBadge}
      inputMode="numeric"
      autoComplete="postal-code"
      returnKeyType="done"
      maxLength={12}
      isMono
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ city: { maxWidth: '60%', marginVertical: 6 } });
