import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button, ConfirmSheet, ErrorNotice, FooterNote } from '../../../../components/ui';
import { useJobAction } from '../../../../hooks/jobHooks';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useTranslation } from '../../../../i18n';
import { playSuccessHaptic } from '../../../../utils/haptics';
import { formatCents } from '../../../../utils/numberFormat';

/** Sends the job again as a new request. It asks first when that cancels an overdue booking. */
export default function RepeatRequestButton({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmation = useDisclosure();
  const [idempotencyKey] = useState(() => randomUUID());
  const mutation = useJobAction(job.id, 'repeat', {
    onSuccess: (newJob) => {
      confirmation.onClose();
      playSuccessHaptic();
      navigation.navigate('Job', { jobId: newJob.id });
    },
  });
  const repeatRequest = () => mutation.mutate({ idempotencyKey });

  if (job.status === 'booked') {
    return (
      <>
        <Button label={t('job.cancelAndRepeat')} onPress={confirmation.onOpen} />
        <ConfirmSheet
          {...confirmation}
          title={t('job.cancelTitle')}
          message={t('job.cancelAndRepeatMessage', {
            amount: formatCents(job.payment.amountCents),
          })}
          confirmLabel={t('job.cancelAndRepeat')}
          mutation={mutation}
          onConfirm={repeatRequest}
        />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <FooterNote>{t('job.repeatNote')}</FooterNote>
      <Button label={t('job.repeat')} isBusy={mutation.isPending} onPress={repeatRequest} />
    </>
  );
}
