import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { ConfirmSheet, DiscardGuard, Notice } from '../../../components/ui';
import { useResolveDispute } from '../../../hooks/disputeHooks';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { formatSettlement } from '../../../utils/disputeLabels';
import { applyFieldErrors } from '../../../utils/forms';
import StatementField from '../../shared/disputes/StatementField';
import { useDecision } from './useDecision';

/**
 * Takes the reason and sends the decision that `control` holds. It stays open when another
 * reviewer decides first, so that the refusal can be read.
 */
export default function SettlementSheet({ dispute, control, isVisible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const decision = useDecision(control, dispute.totalCents);
  const mutation = useResolveDispute(dispute);
  const form = useForm({ defaultValues: { reason: '' } });

  function closeCase() {
    onClose();
    showToast(t('disputeCase.settled'));
    navigation.goBack();
  }

  const settleDispute = form.handleSubmit(({ reason }) =>
    mutation.mutate(
      { ...decision, reason },
      { onSuccess: closeCase, onError: (error) => applyFieldErrors(form, error) },
    ),
  );

  return (
    <>
      <ConfirmSheet
        isVisible={isVisible}
        title={t('disputeCase.confirmTitle')}
        message={t('disputeCase.confirmMessage')}
        variant="primary"
        confirmLabel={t('disputeCase.settle')}
        mutation={mutation}
        onConfirm={settleDispute}
        onClose={onClose}
      >
        {decision && (
          <Notice
            icon="shield-half"
            title={formatSettlement(dispute.totalCents, decision.refundCents)}
          />
        )}
        <StatementField control={form.control} name="reason" label={t('disputes.decisionReason')} />
      </ConfirmSheet>
      <DiscardGuard
        isDirty={form.formState.isDirty && dispute.status === 'open'}
        mutation={mutation}
      />
    </>
  );
}
