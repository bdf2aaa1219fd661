import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatShortDate } from '../../utils/dateFormat';
import { getJobTitle } from '../../utils/jobLabels';
import { joinDetails } from '../../utils/text';
import { AppText, Card, Row } from '../ui';
import StarRating from './StarRating';

export default function ReviewCard({ review }) {
  const jobTitle = getJobTitle({ type: review.jobType, category: review.category });
  return (
    <Card style={styles.card}>
      <Row wrap gap="xs" justify="space-between">
        <StarRating stars={review.stars} />
        <AppText variant="caption" isMuted>
          {joinDetails(jobTitle, formatShortDate(review.createdAt))}
        </AppText>
      </Row>
      {review.text !== '' && <AppText>{review.text}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
