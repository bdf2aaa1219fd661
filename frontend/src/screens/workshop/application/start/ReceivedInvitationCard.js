import { AppText, Button, Card, ConfirmSheet, ErrorNotice, Row } from '../../../../components/ui';
import WorkshopIdentity from '../../../../components/WorkshopIdentity';
import { useAnswerInvitation } from '../../../../hooks/membershipHooks';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useTranslation } from '../../../../i18n';
import { formatShortDate } from '../../../../utils/dateFormat';
import { joinDetails } from '../../../../utils/text';
import { formatAddress } from '../../../../utils/workshopLabels';

export default function ReceivedInvitationCard({ invitation: { id, workshop, expiresAt } }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const acceptMutation = useAnswerInvitation(id, 'accept');
  const declineMutation = useAnswerInvitation(id, 'decline');

  return (
    <Card>
      <WorkshopIdentity workshop={workshop} />
      <AppText variant="caption" isMuted>
        {joinDetails(
          formatAddress(workshop),
          t('team.validUntil', { date: formatShortDate(expiresAt) }),
        )}
      </AppText>
      <ErrorNotice error={acceptMutation.error} />
      <Row wrap gap="sm">
        <Button
          variant="secondary"
          flex={1}
          label={t('team.decline')}
          onPress={confirmation.onOpen}
        />
        <Button
          flex={2}
          label={t('team.accept')}
          isBusy={acceptMutation.isPending}
          onPress={acceptMutation.mutate}
        />
      </Row>
      <ConfirmSheet
        {...confirmation}
        title={t('team.declineTitle')}
        message={t('team.declineMessage')}
        confirmLabel={t('team.decline')}
        mutation={declineMutation}
        onConfirm={declineMutation.mutate}
      />
    </Card>
  );
}
