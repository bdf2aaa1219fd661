import { useTranslation } from '../../i18n';
import { getErrorMessage } from '../../utils/errorMessages';
import Button from './Button';
import { getErrorIcon } from './ErrorState';
import ListCard from './ListCard';
import ListRow from './ListRow';

/** The `ErrorState` of one section of a screen. */
export default function ErrorRow({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        {...getErrorIcon(error)}
        title={t('common.loadFailed')}
        subtitle={getErrorMessage(error)}
      />
      <Button variant="text" isCompact icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </ListCard>
  );
}
