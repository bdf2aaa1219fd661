import { StyleSheet } from 'react-native';
import {
  AppText,
  Avatar,
  Badge,
  Column,
  ConfirmSheet,
  IconButton,
  Row,
} from '../../../components/ui';
import { useRemoveMember } from '../../../hooks/membershipHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';

const STATE_BADGES = {
  approved: { tone: 'success', icon: 'checkmark' },
  inReview: { tone: 'warning' },
  pending: { tone: 'neutral' },
  rejected: { tone: 'error' },
  suspended: { tone: 'error' },
};

export default function TeamMemberRow({ member, isCurrentUser }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const removal = useRemoveMember(member.id, {
    onSuccess: () => showToast(t('team.removed', { name: member.name })),
  });
  const isInReview = member.status === 'pending' && member.hasPendingApplication;
  const state = isInReview ? 'inReview' : member.status;
  const roles = joinDetails(member.isOwner && t('team.owner'), isCurrentUser && t('team.you'));

  return (
    <Row style={styles.row}>
      <Avatar name={member.name} />
      <Column gap="xxs" align="flex-start" flex={1}>
        <AppText variant="bodyStrong" style={styles.text}>
          {member.name}
        </AppText>
        <AppText variant="caption" isMuted numberOfLines={1} style={styles.text}>
          {roles || member.email || t('team.mechanic')}
        </AppText>
        <Badge {...STATE_BADGES[state]} label={t(`team.states.${state}`)} style={styles.badge} />
      </Column>
      {member.isRemovable && !isCurrentUser && (
        <IconButton
          icon="person-remove-outline"
          label={t('team.removeMember', { name: member.name })}
          onPress={confirmation.onOpen}
        />
      )}
      <ConfirmSheet
        {...confirmation}
        title={t('team.removeTitle', { name: member.name })}
        message={t('team.removeMessage')}
        confirmLabel={t('team.remove')}
        mutation={removal}
        onConfirm={removal.mutate}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { maxWidth: '100%' },
  badge: { marginTop: spacing.xs },
});
