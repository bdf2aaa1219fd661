import { QueryPlaceholder, Screen } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import SignOutButton from '../../shared/profile/SignOutButton';

/** Replaces the tabs while `query` has no data. Profile is unreachable, so it offers sign-out. */
export default function MembershipPlaceholder({ query }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('workshopSettings.section')} hasOfflineBanner={false}>
      <QueryPlaceholder query={query} shape="detail" />
      {query.isError && <SignOutButton />}
    </Screen>
  );
}
