import { StyleSheet } from 'react-native';
import PushPermissionNotice from '../../../components/PushPermissionNotice';
import SectionedQueryList from '../../../components/SectionedQueryList';
import { Column, Screen } from '../../../components/ui';
import { useJobs } from '../../../hooks/jobHooks';
import { useMembership } from '../../../hooks/membershipHooks';
import { useServerTimeMs } from '../../../hooks/useServerTimeMs';
import { useAppointments, useOpenRequests } from '../../../hooks/workshopJobHooks';
import { useTranslation } from '../../../i18n';
import { useCurrentUser } from '../../../stores/loginStore';
import { spacing } from '../../../theme/tokens';
import { countDaysUntil } from '../../../utils/dateFormat';
import { getColleagueName } from '../../../utils/names';
import { joinDetails } from '../../../utils/text';
import ApprovalNotice from '../application/ApprovalNotice';
import AppointmentRow from './AppointmentRow';
import AvailabilityHeader from './AvailabilityHeader';
import NoAppointmentsCard from './NoAppointmentsCard';
import NoRequestsCard from './NoRequestsCard';
import RequestCard from './RequestCard';
import RunningJobCard from './RunningJobCard';
import UnansweredDisputes from './UnansweredDisputes';
import { useRequestAnnouncements } from './useRequestAnnouncements';

const CLOCK_INTERVAL_MS = 30_000;

function sortColleagueJobsLast(jobs, user) {
  return [
    ...jobs.filter((job) => !getColleagueName(job, user)),
    ...jobs.filter((job) => getColleagueName(job, user)),
  ];
}

export default function WorkshopHomeScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isOwner = useMembership().data?.member?.isOwner;
  const runningJobsQuery = useJobs('running');
  const requestsQuery = useOpenRequests();
  const appointmentsQuery = useAppointments();
  const nowMs = useServerTimeMs(CLOCK_INTERVAL_MS);
  useRequestAnnouncements(requestsQuery.data);

  function buildSections() {
    // Saved data can be days old, so it is filtered again by the current time.
    const openRequests = requestsQuery.data.filter(
      ({ expiresAt }) => !expiresAt || Date.parse(expiresAt) > nowMs,
    );
    const sections = [
      {
        key: 'running',
        title: t('workshopJobs.home.running'),
        items: sortColleagueJobsLast(runningJobsQuery.data, user),
        hasCards: true,
        renderItem: (job) => <RunningJobCard job={job} />,
      },
      {
        key: 'requests',
        title: joinDetails(t('workshopJobs.home.requests'), openRequests.length),
        items: openRequests,
        hasCards: true,
        renderItem: (request) => <RequestCard request={request} />,
        empty: <NoRequestsCard />,
      },
      {
        key: 'appointments',
        title: t('workshopJobs.home.appointments'),
        items: appointmentsQuery.data.filter((job) => countDaysUntil(job.appointmentAt) >= 0),
        renderItem: (job) => <AppointmentRow job={job} />,
        empty: <NoAppointmentsCard />,
      },
    ];
    return sections.filter(({ items, empty }) => items.length > 0 || empty);
  }

  const queries = [runningJobsQuery, requestsQuery, appointmentsQuery];
  const unloadedQuery = queries.find((query) => !query.data);
  const refetchLists = () => Promise.all(queries.map((query) => query.refetch()));

  return (
    <Screen header={<AvailabilityHeader />} isScrollable={false}>
      <SectionedQueryList
        query={{ ...(unloadedQuery ?? appointmentsQuery), refetch: refetchLists }}
        sections={unloadedQuery ? [] : buildSections()}
        header={
          <Column style={styles.notices}>
            <ApprovalNotice />
            <PushPermissionNotice />
            {isOwner && <UnansweredDisputes />}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { marginVertical: spacing.xs } });
