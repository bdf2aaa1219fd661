import { Button, ConfirmSheet } from '../../../components/ui';
import { useJobAction } from '../../../hooks/jobHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';

export default function CancelRequestButton({ jobId }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const cancellation = useJobAction(jobId, 'cancel', { onSuccess: sheet.onClose });
  return (
    <>
      <Button
        variant="dangerSecondary"
        label={t('requests.cancel')}
        isBusy={cancellation.isPending}
        onPress={sheet.onOpen}
      />
      <ConfirmSheet
        {...sheet}
        title={t('requests.cancelTitle')}
        message={t('requests.cancelMessage')}
        confirmLabel={t('requests.cancelConfirm')}
        mutation={cancellation}
        onConfirm={cancellation.mutate}
      />
    </>
  );
}
