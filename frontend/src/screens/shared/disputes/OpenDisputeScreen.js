import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  ChipGroup,
  DiscardGuard,
  ErrorNotice,
  FooterNote,
  FormField,
  Notice,
  PlaceholderScreen,
  Screen,
} from '../../../components/ui';
import { useOpenDispute } from '../../../hooks/disputeHooks';
import { useJob } from '../../../hooks/jobHooks';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { DISPUTE_REASONS, getDisputeReasonLabel } from '../../../utils/disputeLabels';
import { applyFieldErrors } from '../../../utils/forms';
import { getDisplayName } from '../../../utils/names';
import { formatCents } from '../../../utils/numberFormat';
import StatementField from './StatementField';

/** `jobStatus` selects the reasons, so that they do not change while the driver is typing. */
export default function OpenDisputeScreen({ navigation, route }) {
  const { jobId, jobStatus } = route.params;
  const { t } = useTranslation();
  const jobQuery = useJob(jobId);
  const mutation = useOpenDispute(jobId);
  const form = useForm({ defaultValues: { reason: null, driverStatement: '' } });
  const { isDirty } = form.formState;
  const job = jobQuery.data;
  const reasons = DISPUTE_REASONS[jobStatus];
  const isLateCancellation = reasons.includes('late_cancellation');
  // After a lost response, only the refetched job shows that the dispute was opened.
  const isOpened = mutation.isSuccess || (mutation.isError && job.status === 'disputed');

  useFocusEffect(
    useCallback(() => {
      if (!isOpened) return;
      showToast(t('disputes.opened'));
      navigation.goBack();
    }, [isOpened, navigation, t]),
  );

  const submitDispute = form.handleSubmit((values) =>
    mutation.mutate(values, { onError: (error) => applyFieldErrors(form, error) }),
  );

  if (!job) return <PlaceholderScreen title={t('disputes.open')} query={jobQuery} />;

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <FooterNote>
        {t('disputes.staysHeld', { amount: formatCents(job.payment.amountCents) })}
      </FooterNote>
      <Button
        variant="danger"
        label={t('disputes.open')}
        isBusy={mutation.isPending}
        onPress={submitDispute}
      />
    </>
  );

  return (
    <Screen title={t('disputes.open')} subtitle={getDisplayName(job.workshop.name)} footer={footer}>
      <Notice
        icon="shield-half"
        title={isLateCancellation && t('disputes.lateCancellationNotice')}
        message={t('disputes.processNotice')}
      />
      <FormField
        as={ChipGroup}
        control={form.control}
        name="reason"
        rules={{ required: 'dispute_reason_required' }}
        label={t('disputes.reason')}
        options={reasons.map((value) => ({ value, label: getDisputeReasonLabel(value) }))}
      />
      <StatementField
        control={form.control}
        name="driverStatement"
        label={t('disputes.whatHappened')}
        hint={t('disputes.statementHint')}
      />
      <DiscardGuard isDirty={isDirty && !job.disputedAt} mutation={mutation} />
    </Screen>
  );
}
