import { Button, ConfirmSheet } from '../../../../components/ui';
import { useJobAction } from '../../../../hooks/jobHooks';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useTranslation } from '../../../../i18n';
import { showToast } from '../../../../stores/toastStore';
import { getErrorMessage } from '../../../../utils/errorMessages';
import { formatCents } from '../../../../utils/numberFormat';

// When the mechanic set off first, the refetch removes the sheet that would show the refusal.
function reportRefusal(error) {
  if (error.code === 'action_not_allowed') showToast(getErrorMessage(error), 'error');
}

export default function CancelBookingButton({ job }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const mutation = useJobAction(job.id, 'cancel', { onError: reportRefusal });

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
