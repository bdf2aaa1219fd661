import { BottomSheet, Button, ErrorNotice, ListRow } from '../../../components/ui';
import { useCreateInvitation, useRevokeInvitation } from '../../../hooks/membershipHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { formatShortDate } from '../../../utils/dateFormat';

/** An open invitation. A tap offers to send it again or to withdraw it. */
export default function SentInvitationRow({ invitation, workshopId }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function finishAction(message) {
    sheet.onClose();
    showToast(message);
  }

  const resending = useCreateInvitation(workshopId, {
    onSuccess: () => finishAction(t('team.invitationSent')),
  });
  const revocation = useRevokeInvitation(invitation.id, {
    onSuccess: () => finishAction(t('team.invitationRevoked')),
  });

  return (
    <>
      <ListRow
        icon="mail"
        title={invitation.email}
        subtitle={t('team.validUntil', { date: formatShortDate(invitation.expiresAt) })}
        onPress={sheet.onOpen}
      />
      <BottomSheet {...sheet} title={t('team.openInvitation')} message={invitation.email}>
        <ErrorNotice error={revocation.error ?? resending.error} />
        <Button
          variant="secondary"
          label={t('team.resendInvitation')}
          isBusy={resending.isPending}
          onPress={() => resending.mutate(invitation)}
        />
        <Button
          variant="dangerSecondary"
          label={t('team.revokeInvitation')}
          isBusy={revocation.isPending}
          onPress={revocation.mutate}
        />
      </BottomSheet>
    </>
  );
}
