import { useNavigation } from '@react-navigation/native';
import PushPermissionNotice from '../../../components/PushPermissionNotice';
import { EmptyState, IconButton, QueryList, Screen, Section } from '../../../components/ui';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../../hooks/notificationHooks';
import { usePushPermission } from '../../../hooks/pushHooks';
import { useTranslation } from '../../../i18n';
import { useOpenNotification } from '../../../navigation/notificationRouting';
import { formatDay } from '../../../utils/dateFormat';
import { showErrorToast } from '../../../utils/errorToasts';
import NotificationCard from './NotificationCard';

export default function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const isPushOff = usePushPermission()?.isGranted === false;
  const openNotification = useOpenNotification(navigation.navigate);
  const markRead = useMarkNotificationsRead({ onError: showErrorToast });

  function renderNotification(notification, index) {
    const card = (
      <NotificationCard
        notification={notification}
        onPress={() => openNotification(notification)}
      />
    );
    const day = formatDay(notification.createdAt);
    const isFirstOfDay = index === 0 || day !== formatDay(query.data[index - 1].createdAt);
    return isFirstOfDay ? <Section title={day}>{card}</Section> : card;
  }

  const markAllButton = (
    <IconButton
      icon="checkmark-done"
      tone="primary"
      label={t('inbox.markAllRead')}
      disabled={markRead.isPending}
      onPress={() => markRead.mutate({})}
    />
  );

  return (
    <Screen
      title={t('tabs.inbox')}
      headerRight={unreadCount > 0 && markAllButton}
      isScrollable={false}
    >
      <QueryList
        query={query}
        header={isPushOff ? <PushPermissionNotice /> : null}
        renderItem={renderNotification}
        empty={
          <EmptyState
            icon="notifications"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
