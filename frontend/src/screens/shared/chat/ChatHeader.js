import { useNavigation, useNavigationState } from '@react-navigation/native';
import { IconButton, ScreenHeader } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useCurrentUser } from '../../../stores/loginStore';
import { getJobTitle, getVehicleName } from '../../../utils/jobLabels';
import { getDisplayName } from '../../../utils/names';
import { joinDetails } from '../../../utils/text';

export default function ChatHeader({ job, workshop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  // A notification opens the chat directly, and "Back" then does not lead to the job.
  const isOpenedFromJob = useNavigationState(
    (state) => state.routes.at(-2)?.params?.jobId === job.id,
  );
  // The driver's name is hidden from a workshop until it is booked.
  const name = role === 'workshop_member' ? (job.driverName ?? t('chat.driver')) : workshop.name;

  const jobButton = (
    <IconButton
      icon="receipt-outline"
      label={t('chat.openJob')}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
    />
  );

  return (
    <ScreenHeader
      title={getDisplayName(name)}
      subtitle={joinDetails(getJobTitle(job), getVehicleName(job.vehicle))}
      right={!isOpenedFromJob && role !== 'reviewer' && jobButton}
    />
  );
}
