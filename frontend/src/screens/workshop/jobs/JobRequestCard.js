import ChatButton from '../../../components/chat/ChatButton';
import LicencePlate from '../../../components/LicencePlate';
import MediaGallery from '../../../components/media/MediaGallery';
import { AppText, Badge, Card, Column, IconTile, Row } from '../../../components/ui';
import { useMembership } from '../../../hooks/membershipHooks';
import { useTranslation } from '../../../i18n';
import { formatDateWindow } from '../../../utils/dateLabels';
import { getVehicleName } from '../../../utils/jobLabels';
import { getDisplayName } from '../../../utils/names';
import { formatKilometres } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';

/** What the driver asked for. The server adds their name and plate once the job is booked. */
export default function JobRequestCard({ job }) {
  const { t } = useTranslation();
  const workshop = useMembership().data?.workshop;
  const { vehicle, description } = job;

  return (
    <Card>
      <Row>
        <IconTile icon="car-sport" />
        <Column gap="xxs" flex={1}>
          <AppText variant="bodyStrong">{getVehicleName(vehicle)}</AppText>
          <AppText variant="caption" isMuted>
            {joinDetails(vehicle.year, formatKilometres(vehicle.mileageKm))}
          </AppText>
        </Column>
        {workshop && <ChatButton isIcon jobId={job.id} workshopId={workshop.id} />}
      </Row>
      {job.workshop && (
        <Row wrap gap="sm" justify="space-between">
          <Badge tone="neutral" icon="person" label={getDisplayName(job.driverName)} />
          {Boolean(vehicle.plate) && <LicencePlate plate={vehicle.plate} />}
        </Row>
      )}
      {Boolean(description) && <AppText>{t('common.quoted', { text: description })}</AppText>}
      <MediaGallery media={job.media} />
      {job.type === 'service' && !job.workshop && (
        <Row>
          <Badge
            icon="calendar"
            label={t('workshopJobs.request.preferredDates', { dates: formatDateWindow(job) })}
          />
        </Row>
      )}
    </Card>
  );
}
