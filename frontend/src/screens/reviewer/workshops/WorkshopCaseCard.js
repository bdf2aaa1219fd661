import ApprovalStatusBadge from '../../../components/approvals/ApprovalStatusBadge';
import CaseCard from '../../../components/approvals/CaseCard';
import { Avatar, Badge } from '../../../components/ui';
import { formatAddress, formatRatingSummary } from '../../../utils/workshopLabels';

export default function WorkshopCaseCard({ workshop, onPress }) {
  const { name, status, ratingCount } = workshop;
  return (
    <CaseCard
      left={<Avatar name={name} />}
      title={name}
      subtitle={formatAddress(workshop)}
      onPress={onPress}
    >
      <ApprovalStatusBadge status={status} />
      {ratingCount > 0 && (
        <Badge tone="neutral" icon="star" label={formatRatingSummary(workshop)} />
      )}
    </CaseCard>
  );
}
