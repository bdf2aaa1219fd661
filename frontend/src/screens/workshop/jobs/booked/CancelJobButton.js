import FieldSheet from '../../../../components/FieldSheet';
import { Button } from '../../../../components/ui';
import { useJobAction } from '../../../../hooks/jobHooks';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useTranslation } from '../../../../i18n';
import { REQUIRED_TEXT } from '../../../../utils/forms';
import { formatCents } from '../../../../utils/numberFormat';

const MAX_REASON_LENGTH = 1_000;

export default function CancelJobButton({ job }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const mutation = useJobAction(job.id, 'cancel');

  return (
    <>
      <Button
        variant="dangerText"
        label={t('workshopJobs.cancel.action')}
        onPress={confirmation.onOpen}
      />
      <FieldSheet
        {...confirmation}
        variant="danger"
        title={t('workshopJobs.cancel.title')}
        message={t('workshopJobs.cancel.message', { amount: formatCents(job.payment.amountCents) })}
        confirmLabel={t('workshopJobs.cancel.confirm')}
        mutation={mutation}
        field={{
          name: 'reason',
          rules: REQUIRED_TEXT,
          label: t('workshopJobs.cancel.reason'),
          maxLength: MAX_REASON_LENGTH,
          multiline: true,
        }}
      />
    </>
  );
}
