import { useState } from 'react';
import { Button, EmptyState, QueryList, Screen, SegmentedControl } from '../../../components/ui';
import { useJobs } from '../../../hooks/jobHooks';
import { useTranslation } from '../../../i18n';
import { useCurrentUser } from '../../../stores/loginStore';
import { getColleagueName } from '../../../utils/names';
import JobCard from './JobCard';

const GROUPS = ['active', 'past'];

/** My Jobs, for a driver or a workshop. */
export default function JobsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isDriver = user?.role === 'driver';
  const [group, setGroup] = useState('active');
  const jobsQuery = useJobs(group);
  const activeHint = isDriver ? t('myJobs.driverHint') : t('myJobs.workshopHint');

  const emptyState = (
    <EmptyState
      icon={group === 'active' ? 'construct' : 'receipt'}
      title={t(`myJobs.emptyTitles.${group}`)}
      message={group === 'active' ? activeHint : t('myJobs.pastHint')}
    >
      <Button
        label={isDriver ? t('myJobs.findHelp') : t('myJobs.seeRequests')}
        onPress={() => navigation.navigate('Home')}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('myJobs.title')} isScrollable={false}>
      <QueryList
        query={jobsQuery}
        header={
          <SegmentedControl
            options={GROUPS.map((value) => ({ value, label: t(`myJobs.groups.${value}`) }))}
            value={group}
            onChange={setGroup}
          />
        }
        renderItem={(job) => (
          <JobCard
            job={job}
            hasWorkshopName={isDriver}
            colleagueName={isDriver ? null : getColleagueName(job, user)}
            onPress={() => navigation.navigate('Job', { jobId: job.id })}
          />
        )}
        empty={emptyState}
      />
    </Screen>
  );
}
