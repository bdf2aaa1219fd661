import { ListCard } from '../../../components/ui';
import { usePayouts } from '../../../hooks/payoutHooks';
import PayoutRow from '../payouts/PayoutRow';

/** The disputes that wait for the workshop's statement. Only an owner may request them. */
export default function UnansweredDisputes() {
  const payouts = usePayouts('disputed').data?.filter((payout) => payout.needsStatement) ?? [];
  if (payouts.length === 0) return null;
  return (
    <ListCard variant="emergency">
      {payouts.map((payout) => (
        <PayoutRow key={payout.jobId} payout={payout} />
      ))}
    </ListCard>
  );
}
