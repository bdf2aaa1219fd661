import { useForm } from 'react-hook-form';
import DisputeStatementsCard from '../../../components/job/DisputeStatementsCard';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FooterNote,
  PlaceholderScreen,
  Screen,
} from '../../../components/ui';
import { useAddDisputeStatement, useDispute } from '../../../hooks/disputeHooks';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { applyFieldErrors } from '../../../utils/forms';
import StatementField from './StatementField';

/** Takes the workshop's answer, or the driver's statement in a dispute that the system opened. */
export default function DisputeStatementScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const disputeQuery = useDispute(jobId);
  const mutation = useAddDisputeStatement(jobId);
  const form = useForm({ defaultValues: { statement: '' } });
  const { isDirty } = form.formState;
  const title = t('disputes.yourStatement');

  function closeForm() {
    showToast(t('disputes.statementSent'));
    navigation.goBack();
  }

  const sendStatement = form.handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess: closeForm,
      onError: (error) => applyFieldErrors(form, error),
    }),
  );

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <FooterNote>{t('disputes.statementIsFinal')}</FooterNote>
      <Button
        label={t('disputes.sendStatement')}
        isBusy={mutation.isPending}
        onPress={sendStatement}
      />
    </>
  );

  if (!disputeQuery.data) return <PlaceholderScreen title={title} query={disputeQuery} />;
  return (
    <Screen title={title} footer={footer}>
      <DisputeStatementsCard dispute={disputeQuery.data} />
      <StatementField
        control={form.control}
        name="statement"
        label={t('disputes.whatHappened')}
        hint={t('disputes.statementHint')}
      />
      <DiscardGuard isDirty={isDirty} mutation={mutation} />
    </Screen>
  );
}
