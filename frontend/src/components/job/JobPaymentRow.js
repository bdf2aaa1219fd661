import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, spacing } from '../../theme/tokens';
import { getAcceptedOffer } from '../../utils/acceptedOffer';
import { formatCents } from '../../utils/numberFormat';
import { AppText, Column, Row } from '../ui';
import PaymentBadge from './PaymentBadge';

/** A `ListCard` row with a booked job's amount, its breakdown and the payment's status. */
export default function JobPaymentRow({ job }) {
  const { t } = useTranslation();
  const { payment } = job;
  const offer = getAcceptedOffer(job);

  return (
    <Row wrap gap="sm" justify="space-between" style={styles.row}>
      <Column gap="xxs" style={styles.amounts}>
        <AppText variant="amount">{formatCents(payment.amountCents)}</AppText>
        <AppText variant="caption" isMuted>
          {t('jobs.priceParts', {
            parts: formatCents(offer.partsCents),
            labour: formatCents(offer.labourCents),
          })}
        </AppText>
        {Boolean(offer.note) && (
          <AppText variant="caption" isMuted>
            {offer.note}
          </AppText>
        )}
      </Column>
      <PaymentBadge status={payment.status} refundedCents={payment.refundedCents} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceMuted,
  },
  amounts: { flexShrink: 1 },
});
