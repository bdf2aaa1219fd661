import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  AppText,
  BackButton,
  Button,
  Hero,
  HeroStatusBar,
  IconButton,
  Notice,
  Row,
  Screen,
} from '../../../../components/ui';
import { useUnreadNotificationCount } from '../../../../hooks/notificationHooks';
import { useTranslation } from '../../../../i18n';
import { useCurrentUser } from '../../../../stores/loginStore';
import { colors } from '../../../../theme/tokens';
import ApplicationOverview from './ApplicationOverview';
import ReceivedInvitationCard from './ReceivedInvitationCard';

/** The first screen of an account without a workshop: apply, or answer an invitation. */
export default function ApplicationStart({ applicant, onRefresh }) {
  const { invitations, wasRemoved, changedFields } = applicant;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useCurrentUser()?.email;
  const unreadCount = useUnreadNotificationCount();
  const isInvited = invitations.length > 0;
  const stateWithoutInvitation = wasRemoved ? 'removed' : 'new';
  const state = isInvited ? 'invited' : stateWithoutInvitation;
  const startLabel = state === 'new' ? t('application.start') : t('application.startOwn');

  const footer = (
    <Button
      variant={state === 'new' ? 'primary' : 'secondary'}
      label={changedFields.length > 0 ? t('application.resume') : startLabel}
      onPress={() => navigation.navigate('ApplicationForm')}
    />
  );

  return (
    <Screen header={<HeroStatusBar />} footer={footer} onRefresh={onRefresh}>
      <Hero>
        <Row gap="sm">
          <BackButton />
          <AppText variant="title" color={colors.textInverse} style={styles.brand}>
            {t('welcome.appName')}
          </AppText>
          <IconButton
            icon="notifications-outline"
            label={t('tabs.inbox')}
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('Inbox')}
          />
          <IconButton
            icon="person-outline"
            label={t('tabs.profile')}
            onPress={() => navigation.navigate('Profile')}
          />
        </Row>
        <AppText role="heading" variant="display" color={colors.textInverse}>
          {t(`application.startTitles.${state}`)}
        </AppText>
        <AppText color={colors.textInverse}>{t(`application.startMessages.${state}`)}</AppText>
      </Hero>
      {invitations.map((invitation) => (
        <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {!isInvited && (
        <Notice
          icon="people"
          title={t('application.employedTitle')}
          message={t('application.employedMessage', { email })}
        />
      )}
      <ApplicationOverview kind={state === 'new' ? 'initial' : 'mechanic'} />
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { flex: 1 } });
