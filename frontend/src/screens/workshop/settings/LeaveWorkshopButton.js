import { Button, ConfirmSheet } from '../../../components/ui';
import { useRemoveMember } from '../../../hooks/membershipHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';

export default function LeaveWorkshopButton({ member }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const removal = useRemoveMember(member.id);
  return (
    <>
      <Button
        variant="dangerText"
        icon="exit-outline"
        label={t('team.leaveWorkshop')}
        onPress={confirmation.onOpen}
      />
      <ConfirmSheet
        {...confirmation}
        title={t('team.leaveTitle')}
        message={t('team.leaveMessage')}
        confirmLabel={t('team.leave')}
        mutation={removal}
        onConfirm={removal.mutate}
      />
    </>
  );
}
