import { NO_CONNECTION } from '../../api/ApiError';
import { useTranslation } from '../../i18n';
import { getErrorMessage } from '../../utils/errorMessages';
import Button from './Button';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = error.code === NO_CONNECTION;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone={isOffline ? 'neutral' : 'error'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
