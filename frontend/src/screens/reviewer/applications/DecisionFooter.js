import { useNavigation } from '@react-navigation/native';
import { Button, ErrorNotice, FooterNote, Row } from '../../../components/ui';
import { useDecideApplication } from '../../../hooks/approvalHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { translateKey, useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { showConflictToast } from '../../../utils/errorToasts';
import { playSuccessHaptic } from '../../../utils/haptics';
import RejectionSheet from './RejectionSheet';

function getFooterNote({ kind, certificates, allowedActions }) {
  if (allowedActions.includes('approve')) return translateKey(`reviewer.approvalEffects.${kind}`);
  const isBlocked = certificates.some(
    ({ isRequired, isExpired, verdict }) => isRequired && (isExpired || verdict === 'rejected'),
  );
  if (isBlocked) return translateKey('reviewer.approvalBlocked');
  const count = certificates.filter(({ verdict }) => verdict === 'pending').length;
  return translateKey('reviewer.uncheckedCount', { count });
}

/** Approves or rejects, then opens the next case of `queueKind`, or goes back if `shouldReturn`. */
export default function DecisionFooter({ application, queueKind, shouldReturn = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectionSheet = useDisclosure();
  const { id, kind, workshopId } = application;

  function continueReview({ status, nextApplicationId }) {
    const name = kind === 'mechanic' ? application.applicantName : application.name;
    rejectionSheet.onClose();
    playSuccessHaptic();
    showToast(t(`reviewer.outcomes.${status}`, { name }));
    if (!navigation.isFocused()) return;

    const isRenewalOfSuspended =
      status === 'approved' && kind === 'change' && application.workshopStatus === 'suspended';
    if (!shouldReturn && isRenewalOfSuspended) {
      navigation.replace('WorkshopCase', { workshopId });
    } else if (!shouldReturn && nextApplicationId) {
      navigation.replace('ApplicationCase', { applicationId: nextApplicationId, queueKind });
    } else {
      navigation.goBack();
    }
  }

  const callbacks = { onSuccess: continueReview, onError: showConflictToast };
  const approval = useDecideApplication(id, 'approve', queueKind, callbacks);
  const rejection = useDecideApplication(id, 'reject', queueKind, callbacks);

  return (
    <>
      <ErrorNotice error={approval.error} />
      <FooterNote>{getFooterNote(application)}</FooterNote>
      <Row wrap gap="sm">
        <Button
          variant="dangerSecondary"
          flex={1}
          label={t('reviewer.reject')}
          isDisabled={approval.isPending}
          onPress={rejectionSheet.onOpen}
        />
        <Button
          flex={1}
          label={t('reviewer.approve')}
          isDisabled={!application.allowedActions.includes('approve')}
          isBusy={approval.isPending}
          onPress={approval.mutate}
        />
      </Row>
      <RejectionSheet
        {...rejectionSheet}
        title={t('reviewer.rejectTitle')}
        message={
          kind === 'mechanic' ? t('reviewer.rejectMechanicMessage') : t('reviewer.rejectMessage')
        }
        confirmLabel={t('reviewer.reject')}
        suggestion={application.certificates.find(({ verdict }) => verdict === 'rejected')}
        applicationKind={kind}
        mutation={rejection}
      />
    </>
  );
}
