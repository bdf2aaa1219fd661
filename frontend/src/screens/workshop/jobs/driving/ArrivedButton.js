import { Button, ErrorNotice } from '../../../../components/ui';
import { useJobAction } from '../../../../hooks/jobHooks';
import { useTranslation } from '../../../../i18n';

export default function ArrivedButton({ jobId }) {
  const { t } = useTranslation();
  const mutation = useJobAction(jobId, 'start_work');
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
