import { StyleSheet } from 'react-native';
import { AppText, Column } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useCurrentUser } from '../../../stores/loginStore';
import { spacing } from '../../../theme/tokens';
import { formatTime, MINUTE_MS } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import MediaBubble from './MediaBubble';
import OfferBubble from './OfferBubble';
import QueueStatus from './QueueStatus';
import TextBubble from './TextBubble';
import { OWN_SIDE } from './useChatRows';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

function isLastOfGroup(row, nextRow) {
  if (!nextRow.message || nextRow.user !== row.user) return true;
  return Date.parse(nextRow.createdAt) - Date.parse(row.createdAt) > MAX_GROUP_GAP_MS;
}

/** A delivered or queued message. Consecutive messages of one side share one caption. */
export default function MessageRow({ row, nextRow, job }) {
  const { t } = useTranslation();
  const isReviewer = useCurrentUser().role === 'reviewer';
  const { message, queuedMessage } = row;
  const { body, media, offer } = message ?? queuedMessage;
  const isOwn = row.user === OWN_SIDE;

  function buildCaption() {
    const time = formatTime(message.sentAt);
    if (isReviewer) return joinDetails(isOwn ? t('chat.workshop') : t('chat.driver'), time);
    // An offer is stored as read, because it has its own notification.
    return joinDetails(time, isOwn && !offer && message.readAt && t('chat.read'));
  }

  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.row}>
      {Boolean(body) && <TextBubble text={body} isOwn={isOwn} isQueued={!message} />}
      {media && <MediaBubble media={media} />}
      {offer && <OfferBubble offer={offer} job={job} />}
      {queuedMessage && <QueueStatus message={queuedMessage} />}
      {message && isLastOfGroup(row, nextRow) && (
        <AppText variant="caption" isMuted style={styles.caption}>
          {buildCaption()}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 3 },
  caption: { paddingHorizontal: spacing.xs, fontSize: 12 },
});
