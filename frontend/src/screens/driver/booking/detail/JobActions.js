import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import CancelBookingButton from './CancelBookingButton';
import PrimaryJobAction from './PrimaryJobAction';

/** The footer of Job Detail. */
export default function JobActions({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openDisputeForm() {
    navigation.navigate('OpenDispute', { jobId: job.id, jobStatus: job.status });
  }

  return (
    <>
      <PrimaryJobAction job={job} />
      {job.allowedActions.includes('cancel') && <CancelBookingButton job={job} />}
      {job.allowedActions.includes('open_dispute') && (
        <Button variant="dangerText" label={t('disputes.open')} onPress={openDisputeForm} />
      )}
    </>
  );
}
