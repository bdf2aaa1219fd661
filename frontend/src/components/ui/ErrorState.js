import { NO_CONNECTION } from '../../api/ApiError';
import { useTranslation } from '../../i18n';
import { getErrorMessage } from '../../utils/errorMessages';
import Button from './Button';
import EmptyState from './EmptyState';

/** Returns the `icon` and `tone` of a failed query's `error`. */
export function getErrorIcon(error) {
  return error.code === NO_CONNECTION
    ? { icon: 'cloud-offline', tone: 'neutral' }
    : { icon: 'alert-circle', tone: 'error' };
}

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...getErrorIcon(error)}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      {error.code !== 'not_found' && (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </EmptyState>
  );
}
