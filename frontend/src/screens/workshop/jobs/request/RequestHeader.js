import { Badge, ScreenHeader } from '../../../../components/ui';
import { useServerTimeMs } from '../../../../hooks/useServerTimeMs';
import { useTranslation } from '../../../../i18n';
import { MINUTE_MS } from '../../../../utils/dateFormat';
import { getJobTitle } from '../../../../utils/jobLabels';
import { formatKilometres } from '../../../../utils/numberFormat';
import { joinDetails } from '../../../../utils/text';
import { formatRequestAge } from '../requestAge';

const TYPE_BADGES = {
  emergency: { tone: 'error', icon: 'warning' },
  service: { tone: 'primary', icon: 'construct' },
};

export default function RequestHeader({ job }) {
  const { t } = useTranslation();
  const nowMs = useServerTimeMs(MINUTE_MS);
  // A job has no position, and so no distance, once its driver's account is deleted.
  const distance = job.distanceKm && formatKilometres(job.distanceKm);
  const title = getJobTitle(job);
  const typeLabel = t(`jobTypes.${job.type}`);
  return (
    <ScreenHeader
      title={title}
      subtitle={joinDetails(
        distance && t('workshopJobs.request.distance', { distance }),
        formatRequestAge(job, nowMs),
      )}
      right={typeLabel !== title && <Badge {...TYPE_BADGES[job.type]} label={typeLabel} />}
    />
  );
}
