import { useTranslation } from '../../i18n';
import { formatDayAndTime } from '../../utils/dateFormat';
import { formatCents } from '../../utils/numberFormat';
import { KeyValueRow, ListCard, ListRow } from '../ui';
import DisputeStatement from './DisputeStatement';

/** The outcome of a resolved dispute, with both amounts and the reviewer's reason. */
export default function DisputeDecisionCard({ dispute }) {
  const { t } = useTranslation();
  const releaseCents = dispute.totalCents - dispute.refundCents;

  return (
    <ListCard>
      <ListRow
        icon="shield-half"
        tone="success"
        title={t(`disputes.outcomes.${dispute.outcome}`)}
        subtitle={formatDayAndTime(dispute.resolvedAt)}
      />
      <KeyValueRow label={t('disputes.refunded')} value={formatCents(dispute.refundCents)} />
      <KeyValueRow label={t('disputes.released')} value={formatCents(releaseCents)} />
      <DisputeStatement
        label={t('disputes.decisionReason')}
        text={dispute.isAutoRefunded ? t('disputes.autoRefundReason') : dispute.decisionReason}
      />
    </ListCard>
  );
}
