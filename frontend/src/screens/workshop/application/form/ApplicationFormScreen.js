import { useEffect } from 'react';
import { PlaceholderScreen } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { useApplicant } from '../useApplicant';
import ApplicationSteps from './ApplicationSteps';

const FORM_KINDS = ['initial', 'change'];

/** The steps of a first application, a resubmission and a change. */
export default function ApplicationFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { applicant, query } = useApplicant();
  // After a submission, also one from another device, there is nothing left to edit.
  const isFinished = Boolean(applicant) && !FORM_KINDS.includes(applicant.allowedKind);

  useEffect(() => {
    if (isFinished) navigation.pop();
  }, [isFinished, navigation]);

  if (!applicant) return <PlaceholderScreen title={t('approval.title')} query={query} />;
  return <ApplicationSteps applicant={applicant} />;
}
