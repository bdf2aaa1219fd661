import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, spacing } from '../../theme/tokens';
import { formatCents } from '../../utils/numberFormat';
import { AppText, KeyValueRow, ListCard, Row } from '../ui';

/** An offer's parts, labour and total, between an optional `header` and `footer`. */
export default function PriceBreakdown({ offer, header, footer }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {header}
      <KeyValueRow label={t('jobs.parts')} value={formatCents(offer.partsCents)} />
      <KeyValueRow label={t('jobs.labour')} value={formatCents(offer.labourCents)} />
      <Row wrap justify="space-between" style={styles.total}>
        <View>
          <AppText variant="bodyStrong">{t('jobs.fixedPrice')}</AppText>
          <AppText variant="caption" isMuted>
            {t('jobs.vatIncluded')}
          </AppText>
        </View>
        <AppText variant="amount">{formatCents(offer.totalCents)}</AppText>
      </Row>
      {footer}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  total: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceMuted,
  },
});
