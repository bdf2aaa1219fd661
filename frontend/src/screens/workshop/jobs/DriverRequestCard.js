import ChatButton from '../../../components/chat/ChatButton';
import JobRequestCard from '../../../components/job/JobRequestCard';
import LicencePlate from '../../../components/LicencePlate';
import { Badge, Row } from '../../../components/ui';
import { useMembership } from '../../../hooks/membershipHooks';
import { useTranslation } from '../../../i18n';
import { formatDateWindow } from '../../../utils/dateLabels';
import { getDisplayName } from '../../../utils/names';

/** The request with its chat. The server adds the driver's name and plate once it is booked. */
export default function DriverRequestCard({ job }) {
  const { t } = useTranslation();
  const workshop = useMembership().data?.workshop;
  const { plate } = job.vehicle;

  return (
    <JobRequestCard
      job={job}
      right={Boolean(workshop) && <ChatButton isIcon jobId={job.id} workshopId={workshop.id} />}
    >
      {job.workshop && (
        <Row wrap gap="sm" justify="space-between">
          <Badge tone="neutral" icon="person" label={getDisplayName(job.driverName)} />
          {Boolean(plate) && <LicencePlate plate={plate} />}
        </Row>
      )}
      {job.type === 'service' && !job.workshop && (
        <Row>
          <Badge
            icon="calendar"
            label={t('workshopJobs.request.preferredDates', { dates: formatDateWindow(job) })}
          />
        </Row>
      )}
    </JobRequestCard>
  );
}
