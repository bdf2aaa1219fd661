import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatShortDate, formatWithPattern } from '../../../utils/dateFormat';
import { formatCents, formatMinutes } from '../../../utils/numberFormat';

/** An offer's price with its breakdown, beside its arrival time or slot. */
export default function OfferTerms({ offer }) {
  const { t } = useTranslation();
  const { slotStart } = offer;
  return (
    <View>
      <Row justify="space-between">
        <AppText variant="amount">{formatCents(offer.totalCents)}</AppText>
        <AppText variant="amount" align="right" style={styles.timing}>
          {slotStart ? formatShortDate(slotStart) : formatMinutes(offer.etaMin)}
        </AppText>
      </Row>
      <Row align="flex-start">
        <AppText variant="caption" isMuted style={styles.breakdown}>
          {t('jobs.priceParts', {
            parts: formatCents(offer.partsCents),
            labour: formatCents(offer.labourCents),
          })}
        </AppText>
        <AppText variant="caption" isMuted>
          {slotStart ? formatWithPattern(slotStart, 'ddd, HH:mm') : t('offers.toReachYou')}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ timing: { flexShrink: 1 }, breakdown: { flex: 1 } });
