import { useForm } from 'react-hook-form';
import { Button, ConfirmSheet, FormField } from '../../../../components/ui';
import { useJobAction } from '../../../../hooks/jobHooks';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useTranslation } from '../../../../i18n';
import { REQUIRED_TEXT } from '../../../../utils/forms';
import { formatCents } from '../../../../utils/numberFormat';

const MAX_REASON_LENGTH = 1_000;

export default function CancelJobButton({ job }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const form = useForm({ defaultValues: { reason: '' } });
  const mutation = useJobAction(job.id, 'cancel');
  const cancelJob = form.handleSubmit((values) =>
    mutation.mutate(values, { onSuccess: confirmation.onClose }),
  );

  return (
    <>
      <Button
        variant="dangerText"
        label={t('workshopJobs.cancel.action')}
        onPress={confirmation.onOpen}
      />
      <ConfirmSheet
        {...confirmation}
        title={t('workshopJobs.cancel.title')}
        message={t('workshopJobs.cancel.message', { amount: formatCents(job.payment.amountCents) })}
        confirmLabel={t('workshopJobs.cancel.confirm')}
        mutation={mutation}
        onConfirm={cancelJob}
      >
        <FormField
          control={form.control}
          name="reason"
          rules={REQUIRED_TEXT}
          label={t('workshopJobs.cancel.reason')}
          maxLength={MAX_REASON_LENGTH}
          multiline
        />
      </ConfirmSheet>
    </>
  );
}
