import { useNavigation } from '@react-navigation/native';
import { useChat } from '../../hooks/chatHooks';
import { useTranslation } from '../../i18n';
import { Button, IconButton } from '../ui';

/**
 * Opens a chat and shows its unread count. Other props go to the `Button` or `IconButton`.
 *
 *   <ChatButton jobId={job.id} workshopId={workshop.id} variant="secondary" flex={1} />
 */
export default function ChatButton({ jobId, workshopId, isIcon = false, label, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useChat({ jobId, workshopId }).data?.unreadCount ?? 0;
  const Control = isIcon ? IconButton : Button;
  const title = label ?? t('chat.title');

  return (
    <Control
      icon="chatbubble-outline"
      label={title}
      aria-label={count > 0 ? `${title}, ${t('chat.unreadCount', { count })}` : title}
      badgeCount={count}
      onPress={() => navigation.navigate('Chat', { jobId, workshopId })}
      {...buttonProps}
    />
  );
}
