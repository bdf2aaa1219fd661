import ReviewCard from '../../../components/reviews/ReviewCard';
import {
  AppText,
  Badge,
  Column,
  ListCard,
  ListRow,
  PlaceholderScreen,
  QueryList,
  Row,
  Screen,
  Section,
} from '../../../components/ui';
import { useWorkshopReviews } from '../../../hooks/reviewHooks';
import { useWorkshopProfile } from '../../../hooks/workshopHooks';
import { useTranslation } from '../../../i18n';
import { getCategoryLabel } from '../../../utils/jobLabels';
import PublicCertificates from './PublicCertificates';
import WorkshopHero from './WorkshopHero';
import WorkshopStatistics from './WorkshopStatistics';
import WorkshopToolbar from './WorkshopToolbar';
import WorkshopUnavailable from './WorkshopUnavailable';

// The API answers a malformed id with a validation error.
const UNAVAILABLE_ERROR_CODES = ['not_found', 'validation_failed'];

export default function WorkshopProfile({ workshopId, distanceKm }) {
  const { t } = useTranslation();
  const profileQuery = useWorkshopProfile(workshopId);
  const reviewsQuery = useWorkshopReviews(workshopId);
  const workshop = profileQuery.data;

  if (UNAVAILABLE_ERROR_CODES.includes(profileQuery.error?.code)) return <WorkshopUnavailable />;
  if (!workshop) return <PlaceholderScreen title={t('workshops.title')} query={profileQuery} />;

  const refetchQueries = () => Promise.all([profileQuery.refetch(), reviewsQuery.refetch()]);

  const overview = (
    <Column>
      <WorkshopHero workshop={workshop} distanceKm={distanceKm} />
      <WorkshopStatistics workshop={workshop} />
      {workshop.description !== '' && <AppText>{workshop.description}</AppText>}
      <Row wrap gap="sm">
        {workshop.services.map((service) => (
          <Badge
            key={service}
            label={service === 'other' ? t('workshops.otherRepairs') : getCategoryLabel(service)}
          />
        ))}
      </Row>
      <PublicCertificates certificates={workshop.certificates} />
      <Section title={t('workshops.reviews')} />
    </Column>
  );

  const noReviews = (
    <ListCard>
      <ListRow
        icon="sparkles"
        title={t('workshops.noReviewsTitle')}
        subtitle={t('workshops.noReviewsMessage')}
      />
    </ListCard>
  );

  return (
    <Screen header={<WorkshopToolbar workshop={workshop} />} isScrollable={false}>
      <QueryList
        query={{ ...reviewsQuery, refetch: refetchQueries }}
        header={overview}
        empty={noReviews}
        renderItem={(review) => <ReviewCard review={review} />}
      />
    </Screen>
  );
}
