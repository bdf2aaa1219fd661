import { useEffect } from 'react';
import { PlaceholderScreen } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { useApplicant } from '../useApplicant';
import ApplicationSteps from './ApplicationSteps';

/** The steps of a first application, a resubmission and a change. */
export default function ApplicationFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { applicant, query } = useApplicant();
  const isSubmitted = applicant?.allowedKind === null;

  useEffect(() => {
    if (isSubmitted) navigation.pop();
  }, [isSubmitted, navigation]);

  if (!applicant) return <PlaceholderScreen title={t('approval.title')} query={query} />;
  return <ApplicationSteps applicant={applicant} />;
}
