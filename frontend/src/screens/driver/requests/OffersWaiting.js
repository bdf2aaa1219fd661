import JobStatusBadge from '../../../components/JobStatusBadge';
import { EmptyState, Screen } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { getJobTitle } from '../../../utils/jobLabels';

/** The driver's view of a job while it is `requested`. */
export default function OffersWaiting({ job, onRefresh }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={getJobTitle(job)}
      headerRight={<JobStatusBadge status={job.status} />}
      onRefresh={onRefresh}
    >
      <EmptyState icon="radio" title={t('requests.notifying')} />
    </Screen>
  );
}
