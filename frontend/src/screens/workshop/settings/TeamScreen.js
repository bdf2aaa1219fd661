import {
  Button,
  EmptyState,
  ListCard,
  Notice,
  PlaceholderScreen,
  Screen,
  Section,
} from '../../../components/ui';
import { useMembership, useTeam } from '../../../hooks/membershipHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';
import { joinDetails } from '../../../utils/text';
import ApplicationStatusScreen from '../application/ApplicationStatusScreen';
import InviteSheet from './InviteSheet';
import LeaveWorkshopButton from './LeaveWorkshopButton';
import SentInvitationRow from './SentInvitationRow';
import TeamMemberRow from './TeamMemberRow';

/** The owner manages mechanics and invitations here. An employee sees their colleagues. */
export default function TeamScreen() {
  const { t } = useTranslation();
  const teamQuery = useTeam();
  const { workshop, member } = useMembership().data ?? {};
  const inviteSheet = useDisclosure();

  if (!member) return <ApplicationStatusScreen />;
  if (!teamQuery.data) {
    return <PlaceholderScreen title={t('team.title')} query={teamQuery} shape="list" />;
  }

  const { members, invitations } = teamQuery.data;
  const canInvite = member.isOwner && workshop.status === 'approved';
  const isEmpty = member.isOwner && members.length === 1 && invitations.length === 0;
  const inviteButton = (
    <Button icon="person-add" label={t('team.invite')} onPress={inviteSheet.onOpen} />
  );

  return (
    <Screen
      title={t('team.title')}
      subtitle={workshop.name}
      footer={canInvite && inviteButton}
      onRefresh={teamQuery.refetch}
    >
      {member.isOwner && !canInvite && <Notice tone="warning" message={t('team.cannotInvite')} />}
      <Section title={joinDetails(t('team.mechanics'), members.length)}>
        <ListCard>
          {members.map((teamMember) => (
            <TeamMemberRow
              key={teamMember.id}
              member={teamMember}
              isCurrentUser={teamMember.id === member.id}
            />
          ))}
        </ListCard>
      </Section>
      {invitations.length > 0 && (
        <Section title={joinDetails(t('team.invitations'), invitations.length)}>
          <ListCard>
            {invitations.map((invitation) => (
              <SentInvitationRow
                key={invitation.id}
                invitation={invitation}
                workshopId={workshop.id}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {isEmpty && (
        <EmptyState icon="people" title={t('team.emptyTitle')} message={t('team.emptyMessage')} />
      )}
      {!member.isOwner && <LeaveWorkshopButton member={member} />}
      {inviteSheet.isVisible && (
        <InviteSheet workshopId={workshop.id} onClose={inviteSheet.onClose} />
      )}
    </Screen>
  );
}
