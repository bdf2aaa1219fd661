import { AppText } from '../../../../components/ui';
import { useLatestPing } from '../../../../hooks/trackingHooks';
import { useTranslation } from '../../../../i18n';
import { formatKilometres } from '../../../../utils/numberFormat';

function describeDistance(ping, t) {
  if (!ping) return t('jobStatuses.en_route');
  if (ping.distanceKm === 0) return t('workshopJobs.drive.almostThere');
  return t('workshopJobs.drive.remaining', { distance: formatKilometres(ping.distanceKm) });
}

/** A leaf, so that a ping re-renders nothing else in the sheet. */
export default function RemainingDistance({ jobId }) {
  const { t } = useTranslation();
  const ping = useLatestPing(jobId).data;
  return (
    <AppText role="heading" variant="display">
      {describeDistance(ping, t)}
    </AppText>
  );
}
