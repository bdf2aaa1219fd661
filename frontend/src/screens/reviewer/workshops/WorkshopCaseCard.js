import ApprovalStatusBadge from '../../../components/approvals/ApprovalStatusBadge';
import CaseCard from '../../../components/approvals/CaseCard';
import { Avatar, Badge } from '../../../components/ui';
import { formatInteger, formatRating } from '../../../utils/numberFormat';
import { formatAddress } from '../../../utils/reviewLabels';

export default function WorkshopCaseCard({ workshop, onPress }) {
  const { name, status, ratingAvg, ratingCount } = workshop;
  return (
    <CaseCard
      left={<Avatar name={name} />}
      title={name}
      subtitle={formatAddress(workshop)}
      onPress={onPress}
    >
      <ApprovalStatusBadge status={status} />
      {ratingCount > 0 && (
        <Badge
          tone="neutral"
          icon="star"
          label={`${formatRating(ratingAvg)} (${formatInteger(ratingCount)})`}
        />
      )}
    </CaseCard>
  );
}
