import { useApproval } from '../hooks/applicationHooks';
import { useMembership } from '../hooks/membershipHooks';
import JobsScreen from '../screens/shared/jobs/JobsScreen';
import ApplicationStatusScreen from '../screens/workshop/application/ApplicationStatusScreen';
import MembershipPlaceholder from '../screens/workshop/application/MembershipPlaceholder';
import WorkshopHomeScreen from '../screens/workshop/home/WorkshopHomeScreen';
import PayoutsScreen from '../screens/workshop/payouts/PayoutsScreen';
import TeamScreen from '../screens/workshop/settings/TeamScreen';
import { hasPassedApproval } from '../utils/membership';
import JobPrefetcher from './JobPrefetcher';
import RoleTabs from './RoleTabs';

const JOBS_TAB = { name: 'Jobs', component: JobsScreen, titleKey: 'tabs.jobs', icon: 'calendar' };
const HOME_TAB = {
  name: 'Home',
  component: WorkshopHomeScreen,
  titleKey: 'tabs.home',
  icon: 'construct',
};
const OWNER_TABS = [
  JOBS_TAB,
  { name: 'Payouts', component: PayoutsScreen, titleKey: 'tabs.payouts', icon: 'wallet' },
  HOME_TAB,
];
const EMPLOYEE_TABS = [
  JOBS_TAB,
  { name: 'Team', component: TeamScreen, titleKey: 'team.title', icon: 'people' },
  HOME_TAB,
];

/** The tabs of a member whom a reviewer has approved. Anyone else sees their application. */
export default function WorkshopTabs() {
  const membershipQuery = useMembership();
  const membership = membershipQuery.data;
  // Both outcomes show the approval, so its request starts together with the membership's.
  const approvalQuery = useApproval();

  if (!membership) return <MembershipPlaceholder query={membershipQuery} />;
  if (!hasPassedApproval(membership)) {
    if (!approvalQuery.data) return <MembershipPlaceholder query={approvalQuery} />;
    return <ApplicationStatusScreen />;
  }
  return (
    <>
      <RoleTabs tabs={membership.member.isOwner ? OWNER_TABS : EMPLOYEE_TABS} />
      <JobPrefetcher />
    </>
  );
}
