import { useNavigation } from '@react-navigation/native';
import ChatButton from '../../../../components/chat/ChatButton';
import { Button } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { openMapsApp } from '../../../../utils/externalApps';
import ConfirmCompletionButton from './ConfirmCompletionButton';
import RepeatRequestButton from './RepeatRequestButton';

export default function PrimaryJobAction({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (job.allowedActions.includes('confirm_completion')) {
    return <ConfirmCompletionButton job={job} />;
  }
  if (job.allowedActions.includes('repeat')) return <RepeatRequestButton job={job} />;
  if (job.status === 'en_route') {
    return (
      <Button
        icon="map"
        label={t('job.track')}
        onPress={() => navigation.navigate('LiveTracking', { jobId: job.id })}
      />
    );
  }
  if (job.status === 'booked' && job.type === 'service') {
    return (
      <Button icon="navigate" label={t('job.navigate')} onPress={() => openMapsApp(job.workshop)} />
    );
  }
  return <ChatButton jobId={job.id} workshopId={job.workshop.id} />;
}
