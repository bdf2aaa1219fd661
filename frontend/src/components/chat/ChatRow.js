import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, spacing } from '../../theme/tokens';
import { getDisplayName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { AppText, Avatar, Column, CountBadge, Icon, Touchable } from '../ui';

export default function ChatRow({ jobId, chat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workshop, lastMessage, unreadCount } = chat;
  const name = getDisplayName(workshop.name);
  const preview = lastMessage && (lastMessage.body || t(`chat.kinds.${lastMessage.kind}`));
  const unreadLabel = unreadCount > 0 && t('chat.unreadCount', { count: unreadCount });

  return (
    <Touchable
      aria-label={joinDetails(name, preview, unreadLabel)}
      style={styles.row}
      onPress={() => navigation.navigate('Chat', { jobId, workshopId: workshop.id })}
    >
      <Avatar name={name} />
      <Column gap="xxs" flex={1}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" isMuted={unreadCount === 0} numberOfLines={2}>
          {preview}
        </AppText>
      </Column>
      <CountBadge count={unreadCount} />
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
