import { useNavigation } from '@react-navigation/native';
import { useJobReview } from '../../hooks/reviewHooks';
import { useTranslation } from '../../i18n';
import { formatShortDate } from '../../utils/dateFormat';
import { AppText, Button, Card, Column, Section, Skeleton } from '../ui';
import ReviewCard from './ReviewCard';

/** The review of a completed job, or the driver's way to write it while there is still time. */
export default function JobReviewSection({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useJobReview(job);
  const { review, reviewableUntil } = query.data ?? {};

  if (query.isLoading) return <Skeleton shape="row" />;
  if (review) {
    return (
      <Section title={t('reviews.given')}>
        <ReviewCard review={review} />
      </Section>
    );
  }
  if (!reviewableUntil) return null;
  return (
    <Card variant="tinted">
      <Column gap="xxs">
        <AppText role="heading" variant="heading">
          {t('reviews.question')}
        </AppText>
        <AppText variant="caption" isMuted>
          {t('reviews.invitation', { date: formatShortDate(reviewableUntil) })}
        </AppText>
      </Column>
      <Button
        isCompact
        icon="star"
        label={t('reviews.rate')}
        onPress={() => navigation.navigate('RateJob', { jobId: job.id })}
      />
    </Card>
  );
}
