import { useNavigation } from '@react-navigation/native';
import { Badge, Column, CountBadge, ListCard, ListRow, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useCurrentUser } from '../../../stores/loginStore';
import { formatTime } from '../../../utils/dateFormat';
import { getCategoryIcon, getJobTitle, getVehicleName } from '../../../utils/jobLabels';
import { getColleagueName } from '../../../utils/names';
import { joinDetails } from '../../../utils/text';
import { isDriving } from '../jobs/driving/isDriving';
import SharingNotice from '../jobs/driving/SharingNotice';

/** Opens a job whose driver is waiting. A restart lands here, so it also reports failed sharing. */
export default function RunningJobCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const colleagueName = getColleagueName(job, user);
  const tone = colleagueName ? 'primary' : 'brand';
  const isUnstarted = job.status === 'booked';
  const deadline =
    job.status !== 'in_progress' &&
    t('workshopJobs.home.arriveBy', { time: formatTime(job.appointmentAt) });

  return (
    <Column gap="sm">
      <ListCard variant={colleagueName ? 'plain' : 'tinted'}>
        <ListRow
          icon={job.status === 'en_route' ? 'navigate' : getCategoryIcon(job.category)}
          tone={tone}
          title={joinDetails(getJobTitle(job), colleagueName)}
          subtitle={joinDetails(getVehicleName(job.vehicle), deadline)}
          right={
            <Row gap="sm">
              <CountBadge count={job.unreadMessageCount} />
              <Badge
                tone={isUnstarted ? 'emergency' : tone}
                label={isUnstarted ? t('workshopJobs.home.setOff') : t(`jobStatuses.${job.status}`)}
              />
            </Row>
          }
          onPress={() => navigation.navigate('Job', { jobId: job.id })}
        />
      </ListCard>
      {isDriving(job, user) && <SharingNotice jobId={job.id} />}
    </Column>
  );
}
