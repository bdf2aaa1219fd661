import { Button, ErrorNotice } from '../../../../components/ui';
import { useJobAction } from '../../../../hooks/jobHooks';
import { useTranslation } from '../../../../i18n';
import { playSuccessHaptic } from '../../../../utils/haptics';

export default function ArrivedButton({ jobId }) {
  const { t } = useTranslation();
  const mutation = useJobAction(jobId, 'start_work', { onSuccess: playSuccessHaptic });
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={t('workshopJobs.drive.arrived')}
        isBusy={mutation.isPending}
        onPress={mutation.mutate}
      />
    </>
  );
}
