import { EmptyState, PlaceholderScreen, Screen } from '../../../components/ui';
import { useMembership } from '../../../hooks/membershipHooks';
import { useTranslation } from '../../../i18n';
import OwnerPayouts from './OwnerPayouts';

export default function PayoutsScreen() {
  const { t } = useTranslation();
  const membership = useMembership();

  if (!membership.data) return <PlaceholderScreen title={t('tabs.payouts')} query={membership} />;
  if (membership.data.member?.isOwner) return <OwnerPayouts />;
  return (
    <Screen title={t('tabs.payouts')}>
      <EmptyState
        icon="lock-closed"
        title={t('payouts.ownerOnlyTitle')}
        message={t('payouts.ownerOnlyMessage')}
      />
    </Screen>
  );
}
