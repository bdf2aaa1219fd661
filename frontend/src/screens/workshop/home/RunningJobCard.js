import { useNavigation } from '@react-navigation/native';
import { Badge, CountBadge, ListCard, ListRow, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatTime } from '../../../utils/dateFormat';
import { getCategoryIcon, getJobTitle, getVehicleName } from '../../../utils/jobLabels';
import { joinDetails } from '../../../utils/text';

/** The way back to a job whose driver is waiting. */
export default function RunningJobCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnstarted = job.status === 'booked';
  const deadline =
    job.status !== 'in_progress' &&
    t('workshopJobs.home.arriveBy', { time: formatTime(job.appointmentAt) });

  return (
    <ListCard variant="tinted">
      <ListRow
        icon={job.status === 'en_route' ? 'navigate' : getCategoryIcon(job.category)}
        tone="brand"
        title={getJobTitle(job)}
        subtitle={joinDetails(getVehicleName(job.vehicle), deadline)}
        right={
          <Row gap="sm">
            <CountBadge count={job.unreadMessageCount} />
            <Badge
              tone={isUnstarted ? 'emergency' : 'brand'}
              label={isUnstarted ? t('workshopJobs.home.setOff') : t(`jobStatuses.${job.status}`)}
            />
          </Row>
        }
        onPress={() => navigation.navigate('Job', { jobId: job.id })}
      />
    </ListCard>
  );
}
