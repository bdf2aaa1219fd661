import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column, IconTile, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, radius, spacing } from '../../../theme/tokens';
import { formatTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { getNotificationIcon } from './notificationIcons';

export default function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const { kind, title, body, createdAt, readAt } = notification;
  const time = formatTime(createdAt);

  return (
    <Card
      aria-label={joinDetails(title, body, time, !readAt && t('inbox.unread'))}
      style={[styles.card, !readAt && styles.unreadCard]}
      onPress={onPress}
    >
      <IconTile {...getNotificationIcon(kind)} />
      <Column gap="xxs" flex={1}>
        <Row gap="sm" align="flex-start">
          <AppText variant={readAt ? 'body' : 'bodyStrong'} style={styles.title}>
            {title}
          </AppText>
          <Row gap="sm" style={styles.time}>
            <AppText variant="caption" isMuted>
              {time}
            </AppText>
            {!readAt && <View style={styles.unreadDot} />}
          </Row>
        </Row>
        <AppText variant="caption" isMuted>
          {body}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  unreadCard: { borderColor: colors.tintBorder },
  title: { flex: 1 },
  time: { paddingTop: spacing.xxs },
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
});
