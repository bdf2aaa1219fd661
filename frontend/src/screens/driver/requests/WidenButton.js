import { Button, ErrorNotice } from '../../../components/ui';
import { useJobAction } from '../../../hooks/jobHooks';
import { useTranslation } from '../../../i18n';

export default function WidenButton({ jobId }) {
  const { t } = useTranslation();
  const widening = useJobAction(jobId, 'widen_radius');
  return (
    <>
      <ErrorNotice error={widening.error} />
      <Button
        isCompact
        icon="radio-outline"
        label={t('requests.widen')}
        isBusy={widening.isPending}
        onPress={widening.mutate}
      />
    </>
  );
}
