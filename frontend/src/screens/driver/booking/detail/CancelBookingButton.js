import { Button, ConfirmSheet } from '../../../../components/ui';
import { useJobAction } from '../../../../hooks/jobHooks';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useTranslation } from '../../../../i18n';
import { showConflictToast } from '../../../../utils/errorToasts';
import { formatCents } from '../../../../utils/numberFormat';

export default function CancelBookingButton({ job }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const mutation = useJobAction(job.id, 'cancel', { onError: showConflictToast });

  return (
    <>
      <Button variant="dangerText" label={t('job.cancel')} onPress={confirmation.onOpen} />
      <ConfirmSheet
        {...confirmation}
        title={t('job.cancelTitle')}
        message={t('job.refundMessage', { amount: formatCents(job.payment.amountCents) })}
        confirmLabel={t('job.cancel')}
        mutation={mutation}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: confirmation.onClose })}
      />
    </>
  );
}
