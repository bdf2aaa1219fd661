import { HeroStatusBar, Screen } from '../../../components/ui';
import { useProfileSync } from '../../../hooks/profileHooks';
import { useCurrentUser } from '../../../stores/loginStore';
import WorkshopSection from '../../workshop/settings/WorkshopSection';
import AboutSection from './AboutSection';
import AccountSection from './AccountSection';
import Credits from './Credits';
import DeleteDataButton from './DeleteDataButton';
import DeletionNotice from './DeletionNotice';
import ProfileHero from './ProfileHero';
import SignOutButton from './SignOutButton';

export default function ProfileScreen() {
  const profileQuery = useProfileSync();
  const user = useCurrentUser();
  const isDeletionPending = Boolean(user.deletionRequestedAt);
  return (
    <Screen header={<HeroStatusBar />} onRefresh={profileQuery.refetch}>
      <ProfileHero user={user} />
      {isDeletionPending && <DeletionNotice requestedAt={user.deletionRequestedAt} />}
      {user.role === 'workshop_member' && <WorkshopSection />}
      <AccountSection user={user} />
      <AboutSection />
      <SignOutButton />
      {!isDeletionPending && <DeleteDataButton role={user.role} />}
      <Credits />
    </Screen>
  );
}
