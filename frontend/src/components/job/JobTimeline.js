import { useTranslation } from '../../i18n';
import { countDaysUntil, formatShortDate, formatTime } from '../../utils/dateFormat';
import { Card, Timeline } from '../ui';

const FINAL_STEP_STATES = { completed: 'done', cancelled: 'aborted', expired: 'aborted' };
const EXPECTED_STATUSES = {
  emergency: ['booked', 'en_route', 'in_progress', 'completed_pending'],
  service: ['booked', 'in_progress', 'completed_pending'],
};

function listUpcomingStatuses({ type, status }) {
  const index = EXPECTED_STATUSES[type].indexOf(status);
  return index === -1 ? [] : EXPECTED_STATUSES[type].slice(index + 1);
}

/** Adds the date where it differs from the previous entry's, or for the first entry from today. */
function formatEntryTime(entry, previousEntry) {
  const previousDay = previousEntry ? countDaysUntil(previousEntry.at) : 0;
  const time = formatTime(entry.at);
  return countDaysUntil(entry.at) === previousDay ? time : `${formatShortDate(entry.at)} ${time}`;
}

/** A card with the statuses that the job has had, followed by those still to come. */
export default function JobTimeline({ job }) {
  const { t } = useTranslation();
  const isOnSite =
    job.type === 'emergency' || job.timeline.some((entry) => entry.status === 'en_route');

  function getStepLabel(status) {
    return status === 'in_progress' && isOnSite ? t('job.arrived') : t(`jobStatuses.${status}`);
  }

  const reachedSteps = job.timeline.map((entry, index) => ({
    label: getStepLabel(entry.status),
    time: formatEntryTime(entry, job.timeline[index - 1]),
    state: entry.status === job.status ? (FINAL_STEP_STATES[job.status] ?? 'current') : 'done',
  }));
  const upcomingSteps = listUpcomingStatuses(job).map((status) => ({
    label: getStepLabel(status),
    state: 'upcoming',
  }));

  return (
    <Card>
      <Timeline steps={[...reachedSteps, ...upcomingSteps]} />
    </Card>
  );
}
