import { AppText, Button, Column, Icon, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { removeQueuedMessage, setMessageError } from '../../../stores/chatQueueStore';
import { useIsOffline } from '../../../stores/connectionStore';
import { colors } from '../../../theme/tokens';
import { getErrorMessage } from '../../../utils/errorMessages';

/** The line below a message that the server has not accepted yet. */
export default function QueueStatus({ message }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { idempotencyKey, errorCode } = message;

  if (!errorCode) {
    return (
      <Row gap="xs">
        <Icon name="time-outline" size={14} color={colors.textMuted} />
        <AppText variant="caption" isMuted>
          {isOffline ? t('chat.waitingForConnection') : t('chat.sending')}
        </AppText>
      </Row>
    );
  }

  return (
    <Column gap="xxs" align="flex-end">
      <AppText role="alert" variant="captionStrong" align="right" color={colors.error}>
        {t('chat.notSent', { reason: getErrorMessage({ code: errorCode }) })}
      </AppText>
      <Row wrap gap="xxs" justify="flex-end">
        <Button
          variant="dangerText"
          isCompact
          label={t('common.delete')}
          onPress={() => removeQueuedMessage(idempotencyKey)}
        />
        {errorCode !== 'chat_read_only' && (
          <Button
            variant="text"
            isCompact
            label={t('common.retry')}
            onPress={() => setMessageError(idempotencyKey, null)}
          />
        )}
      </Row>
    </Column>
  );
}
