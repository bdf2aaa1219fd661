import { StyleSheet, View } from 'react-native';
import { AppText, Hero, Row } from '../../../components/ui';
import { getLocale, useTranslation } from '../../../i18n';
import { colors, radius, spacing } from '../../../theme/tokens';
import { formatCents } from '../../../utils/numberFormat';

const UNKNOWN_AMOUNT = '–';

/** The three totals. `totals` is undefined until it has loaded. */
export default function PayoutsHero({ totals }) {
  const { t } = useTranslation();
  const formatTotal = (cents) => (totals ? formatCents(cents) : UNKNOWN_AMOUNT);
  const tiles = [
    { label: t('payouts.filters.held'), cents: totals?.heldCents },
    { label: t('payouts.filters.disputed'), cents: totals?.disputedCents },
  ];

  return (
    <Hero>
      <AppText role="heading" variant="title" color={colors.textInverse} style={styles.title}>
        {t('tabs.payouts')}
      </AppText>
      <View accessible>
        <AppText variant="label" color={colors.textInverse}>
          {t('payouts.filters.released').toLocaleUpperCase(getLocale())}
        </AppText>
        <AppText variant="hero" color={colors.textInverse} numberOfLines={1} adjustsFontSizeToFit>
          {formatTotal(totals?.releasedCents)}
        </AppText>
      </View>
      <Row wrap gap="sm">
        {tiles.map(({ label, cents }) => (
          <View key={label} accessible style={styles.tile}>
            <AppText variant="caption" color={colors.textInverse}>
              {label}
            </AppText>
            <AppText variant="heading" color={colors.textInverse}>
              {formatTotal(cents)}
            </AppText>
          </View>
        ))}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: spacing.xs },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colors.primaryDark,
  },
});
