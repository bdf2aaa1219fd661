import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import PriceBreakdown from '../../../components/job/PriceBreakdown';
import { AppText, Badge, Button, Column, FooterNote, Row } from '../../../components/ui';
import { useServerTimeMs } from '../../../hooks/useServerTimeMs';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { formatDayAndTime } from '../../../utils/dateFormat';
import { formatCents, formatMinutes } from '../../../utils/numberFormat';
import { formatRemainingTime } from '../../../utils/remainingTime';
import ClosedOfferCard from './ClosedOfferCard';

const EXPIRY_CHECK_INTERVAL_MS = 5_000;

/** An offer's card with its live status. The driver can accept it while it is open. */
export default function OfferBubble({ offer, job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useServerTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  const hasExpired = Date.parse(offer.expiresAt) <= nowMs;
  const status = offer.status === 'open' && hasExpired ? 'expired' : offer.status;
  const isOpen = status === 'open';
  const timing = offer.slotStart
    ? formatDayAndTime(offer.slotStart)
    : t('chat.offerEta', { duration: formatMinutes(offer.etaMin) });

  if (!isOpen && status !== 'accepted') {
    return <ClosedOfferCard totalCents={offer.totalCents} status={status} style={styles.card} />;
  }

  const header = (
    <Column gap="xs" style={styles.section}>
      <Row wrap gap="xs" justify="space-between">
        <AppText variant="heading">{t('chat.kinds.offer')}</AppText>
        {isOpen ? (
          <Badge label={timing} />
        ) : (
          <Badge tone="success" icon="checkmark" label={t('chat.offerStatuses.accepted')} />
        )}
      </Row>
      {!isOpen && Boolean(offer.slotStart) && <AppText variant="caption">{timing}</AppText>}
      {Boolean(offer.note) && (
        <AppText variant="caption" isMuted>
          {offer.note}
        </AppText>
      )}
    </Column>
  );

  const footer = (
    <Column gap="sm" style={styles.section}>
      {job.allowedActions.includes('accept_offer') && (
        <Button
          isCompact
          label={t('chat.acceptOffer', { amount: formatCents(offer.totalCents) })}
          onPress={() => navigation.navigate('PaymentHold', { jobId: job.id, offerId: offer.id })}
        />
      )}
      <FooterNote>
        {t('chat.offerValidity', { duration: formatRemainingTime(offer.expiresAt, nowMs) })}
      </FooterNote>
    </Column>
  );

  return (
    <View style={styles.card}>
      <PriceBreakdown offer={offer} header={header} footer={isOpen && footer} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '86%', minWidth: 280 },
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
