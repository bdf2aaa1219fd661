import { useNavigation } from '@react-navigation/native';
import { Button, ErrorNotice, FooterNote } from '../../../../components/ui';
import { useJobAction } from '../../../../hooks/jobHooks';
import { useTranslation } from '../../../../i18n';
import { formatTime, formatWithPattern } from '../../../../utils/dateFormat';
import { playSuccessHaptic } from '../../../../utils/haptics';
import { formatCents } from '../../../../utils/numberFormat';

export default function ConfirmCompletionButton({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useJobAction(job.id, 'confirm_completion', {
    onSuccess: () => {
      playSuccessHaptic();
      navigation.navigate('RateJob', { jobId: job.id });
    },
  });

  return (
    <>
      <ErrorNotice error={mutation.error} />
      <FooterNote>
        {t('job.confirmationNote', {
          amount: formatCents(job.payment.amountCents),
          weekday: formatWithPattern(job.autoConfirmAt, 'dddd'),
          time: formatTime(job.autoConfirmAt),
        })}
      </FooterNote>
      <Button
        label={t('job.confirmCompletion')}
        isBusy={mutation.isPending}
        onPress={mutation.mutate}
      />
    </>
  );
}
