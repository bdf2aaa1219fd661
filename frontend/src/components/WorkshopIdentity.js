import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n';
import { colors, spacing } from '../theme/tokens';
import { getDisplayName } from '../utils/names';
import { formatKilometres } from '../utils/numberFormat';
import { joinDetails } from '../utils/text';
import { formatRatingSummary } from '../utils/workshopLabels';
import { AppText, Avatar, Icon, IconTile, Row, Touchable } from './ui';
import { useWrappingStyle } from './ui/fontScale';

const MIN_IDENTITY_WIDTH = 176;

/** A workshop's avatar, name, rating and distance. `right` sits outside the pressable area. */
export default function WorkshopIdentity({ workshop, distanceKm = null, right, style, onPress }) {
  const { t } = useTranslation();
  const wrappingStyle = useWrappingStyle(MIN_IDENTITY_WIDTH);
  const Container = onPress ? Touchable : View;
  const isRated = workshop.ratingCount > 0;
  const rating = isRated ? formatRatingSummary(workshop) : t('jobs.newWorkshop');

  if (!workshop.name) {
    return (
      <Row style={style}>
        <IconTile icon="business" tone="neutral" />
        <AppText isMuted>{getDisplayName(workshop.name)}</AppText>
      </Row>
    );
  }

  return (
    <Row wrap gap="sm" style={style}>
      <Container style={[wrappingStyle, styles.identity]} onPress={onPress}>
        <Avatar name={workshop.name} />
        <View style={styles.shrink}>
          <Row gap="xs">
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.shrink}>
              {workshop.name}
            </AppText>
            <Icon name="shield-checkmark" size={15} color={colors.successFill} />
          </Row>
          <Row gap="xs">
            <Icon name={isRated ? 'star' : 'sparkles'} size={13} color={colors.star} />
            <AppText variant="caption" isMuted style={styles.shrink}>
              {joinDetails(rating, distanceKm !== null && formatKilometres(distanceKm))}
            </AppText>
          </Row>
        </View>
      </Container>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  shrink: { flexShrink: 1, minWidth: 0 },
});
