import { useNavigation } from '@react-navigation/native';
import { CountBadge, ListCard, ListRow, Section } from '../../../../components/ui';
import { useUnreadNotificationCount } from '../../../../hooks/notificationHooks';
import { useTranslation } from '../../../../i18n';

/** Opens Inbox and Profile for an applicant, who has no tabs. */
export default function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <Section title={t('approval.account')}>
      <ListCard>
        <ListRow
          icon="notifications"
          title={t('tabs.inbox')}
          right={unreadCount > 0 && <CountBadge count={unreadCount} />}
          onPress={() => navigation.navigate('Inbox')}
        />
        <ListRow
          icon="person"
          title={t('tabs.profile')}
          subtitle={t('approval.profileHint')}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListCard>
    </Section>
  );
}
