import { StyleSheet } from 'react-native';
import PushPermissionNotice from '../../../components/PushPermissionNotice';
import SectionedQueryList from '../../../components/SectionedQueryList';
import { Column, Screen } from '../../../components/ui';
import { useJobs } from '../../../hooks/jobHooks';
import { useServerTimeMs } from '../../../hooks/useServerTimeMs';
import { useAppointments, useOpenRequests } from '../../../hooks/workshopJobHooks';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { countDaysUntil } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import ApprovalNotice from '../application/ApprovalNotice';
import AppointmentRow from './AppointmentRow';
import AvailabilityHeader from './AvailabilityHeader';
import NoAppointmentsCard from './NoAppointmentsCard';
import NoRequestsCard from './NoRequestsCard';
import RequestCard from './RequestCard';
import RunningJobCard from './RunningJobCard';
import { useRequestAnnouncements } from './useRequestAnnouncements';

const CLOCK_INTERVAL_MS = 30_000;

export default function WorkshopHomeScreen() {
  const { t } = useTranslation();
  const runningJobs = useJobs('running');
  const requests = useOpenRequests();
  const appointments = useAppointments();
  const nowMs = useServerTimeMs(CLOCK_INTERVAL_MS);
  useRequestAnnouncements(requests.data);

  function buildSections() {
    // Saved data can be days old, so it is filtered again by the current time.
    const openRequests = requests.data.filter(
      ({ expiresAt }) => !expiresAt || Date.parse(expiresAt) > nowMs,
    );
    const sections = [
      {
        key: 'running',
        title: t('workshopJobs.home.running'),
        items: runningJobs.data ?? [],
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
        items: appointments.data.filter((job) => countDaysUntil(job.appointmentAt) >= 0),
        renderItem: (job) => <AppointmentRow job={job} />,
        empty: <NoAppointmentsCard />,
      },
    ];
    return sections.filter(({ items, empty }) => items.length > 0 || empty);
  }

  const unloadedQuery = [requests, appointments].find((query) => !query.data);
  const refetchLists = () =>
    Promise.all([runningJobs, requests, appointments].map((query) => query.refetch()));

  return (
    <Screen header={<AvailabilityHeader />} isScrollable={false}>
      <SectionedQueryList
        query={{ ...(unloadedQuery ?? appointments), refetch: refetchLists }}
        sections={unloadedQuery ? [] : buildSections()}
        header={
          <Column style={styles.notices}>
            <ApprovalNotice />
            <PushPermissionNotice />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { marginVertical: spacing.xs } });
