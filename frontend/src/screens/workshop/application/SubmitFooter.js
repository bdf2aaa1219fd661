import { Button, ErrorNotice, FooterNote } from '../../../components/ui';
import { useSubmitApplication } from '../../../hooks/applicationHooks';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { playSuccessHaptic } from '../../../utils/haptics';
import { hasPassedApproval } from '../../../utils/membership';
import { buildApplicationRequest } from './applicationValues';

/** Sends the draft to the reviewers. `documents` is the result of `useDocuments`. */
export default function SubmitFooter({ applicant, documents, onError }) {
  const { allowedKind, application, values, changedFields } = applicant;
  const { t } = useTranslation();
  const mutation = useSubmitApplication({ onSuccess: confirmSubmission, onError });
  const hasContent = Boolean(application) || changedFields.length > 0;

  function confirmSubmission() {
    playSuccessHaptic();
    showToast(t('application.submitted'));
  }

  function getNote() {
    const { problemCount } = documents;
    if (problemCount > 0) return t('application.documentsNeeded', { count: problemCount });
    if (!hasContent) return t('application.nothingChanged');
    return hasPassedApproval(applicant) ? t('application.changeNote') : t('application.submitNote');
  }

  return (
    <>
      {mutation.error ? (
        <ErrorNotice error={mutation.error} />
      ) : (
        <FooterNote>{getNote()}</FooterNote>
      )}
      <Button
        label={application ? t('application.submitAgain') : t('application.submit')}
        isDisabled={!documents.isComplete || !hasContent}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate(buildApplicationRequest(allowedKind, values))}
      />
    </>
  );
}
