import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { PlaceholderScreen } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { useApplicant } from '../useApplicant';
import ApplicationSteps from './ApplicationSteps';

const FORM_KINDS = ['initial', 'change'];

/** The steps of a first application, a resubmission and a change. */
export default function ApplicationFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { applicant, query } = useApplicant();
  const isFocused = useIsFocused();
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  // After a submission, also one from another device, there is nothing left to edit.
  const isFinished = Boolean(applicant) && !FORM_KINDS.includes(applicant.allowedKind);
  const isClosing = isFocused && (isFinished || isCloseRequested);

  // An effect, so that the steps have stopped intercepting the back action.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  if (!applicant) return <PlaceholderScreen title={t('approval.title')} query={query} />;
  return (
    <ApplicationSteps
      applicant={applicant}
      isClosing={isClosing}
      onClose={() => setIsCloseRequested(true)}
    />
  );
}
