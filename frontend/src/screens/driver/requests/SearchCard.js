import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, ListCard, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, spacing } from '../../../theme/tokens';
import { formatKilometres } from '../../../utils/numberFormat';
import { formatRequestCountdown } from '../../../utils/remainingTime';
import SearchMap from './SearchMap';
import WidenButton from './WidenButton';

/** The state of a request that has no open offer. */
export default function SearchCard({ job, nowMs }) {
  const { t } = useTranslation();
  const count = job.notifiedWorkshopCount;
  const isWideningSuggested =
    job.allowedActions.includes('widen_radius') && Date.parse(job.suggestWideningAt) <= nowMs;
  const waitingTitle = isWideningSuggested ? t('requests.noOfferYet') : t('requests.notifying');
  const distance = formatKilometres(job.radiusKm);

  return (
    <ListCard>
      <SearchMap job={job} />
      <Column style={styles.content}>
        <Column gap="xs">
          <AppText role="heading" variant="heading">
            {count > 0 ? waitingTitle : t('requests.noneNotified', { distance })}
          </AppText>
          <AppText variant="caption" isMuted>
            {count > 0 ? t('requests.notifiedCount', { count }) : t('requests.noneNotifiedMessage')}
          </AppText>
          <Row gap="xs">
            <Icon name="time-outline" size={15} color={colors.textMuted} />
            <AppText variant="captionStrong" isMuted style={styles.countdown}>
              {formatRequestCountdown(job, nowMs)}
            </AppText>
          </Row>
        </Column>
        {isWideningSuggested && <WidenButton jobId={job.id} />}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  countdown: { flex: 1 },
});
