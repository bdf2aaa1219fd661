import { useNavigation } from '@react-navigation/native';
import { useDispute } from '../../hooks/disputeHooks';
import { useTranslation } from '../../i18n';
import { formatCents } from '../../utils/numberFormat';
import { Button, QueryPlaceholder } from '../ui';
import DisputeDecisionCard from './DisputeDecisionCard';
import DisputeStatementsCard from './DisputeStatementsCard';
import StatusCard from './StatusCard';

/** A dispute as its two sides see it: where it stands, then both statements. */
export default function DisputeProgress({ jobId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disputeQuery = useDispute(jobId);
  const dispute = disputeQuery.data;

  if (!dispute) return <QueryPlaceholder query={disputeQuery} shape="row" />;
  return (
    <>
      {dispute.status === 'resolved' ? (
        <DisputeDecisionCard dispute={dispute} />
      ) : (
        <StatusCard
          icon="shield-half"
          tone="error"
          title={t('disputes.underReview')}
          message={t('disputes.staysHeld', { amount: formatCents(dispute.totalCents) })}
        >
          {dispute.canAddStatement && (
            <Button
              isCompact
              icon="create-outline"
              label={t('disputes.addStatement')}
              onPress={() => navigation.navigate('DisputeStatement', { jobId })}
            />
          )}
        </StatusCard>
      )}
      <DisputeStatementsCard dispute={dispute} />
    </>
  );
}
