import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, spacing } from '../../../theme/tokens';
import { formatInteger, formatRating } from '../../../utils/numberFormat';

export default function WorkshopStatistics({ workshop }) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, completedJobCount, mechanicCount } = workshop;
  const statistics = [
    {
      icon: ratingCount > 0 ? 'star' : 'sparkles',
      value: ratingCount > 0 ? formatRating(ratingAvg) : t('jobs.newWorkshop'),
      label:
        ratingCount > 0
          ? t('workshops.reviewCount', { count: ratingCount, total: formatInteger(ratingCount) })
          : t('workshops.onPannio'),
    },
    {
      value: formatInteger(completedJobCount),
      label: t('workshops.jobsDone', { count: completedJobCount }),
    },
    {
      value: formatInteger(mechanicCount),
      label: t('workshops.mechanics', { count: mechanicCount }),
    },
  ];

  return (
    <Row wrap gap="sm" align="stretch">
      {statistics.map(({ icon, value, label }) => (
        <Card key={label} accessible style={styles.card}>
          <Row gap="xs">
            {icon && <Icon name={icon} size={18} color={colors.star} />}
            <AppText variant="title">{value}</AppText>
          </Row>
          <AppText variant="caption" isMuted>
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 6,
    paddingVertical: spacing.md,
  },
});
