import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import ChatButton from '../../../components/chat/ChatButton';
import { AppText, Badge, Button, Card, Column, Row } from '../../../components/ui';
import WorkshopIdentity from '../../../components/WorkshopIdentity';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { formatCents } from '../../../utils/numberFormat';
import { formatRemainingTime } from '../../../utils/remainingTime';
import OfferTerms from './OfferTerms';

const MIN_WIDTH_FOR_CHAT_LABEL = 360;

/** An open offer. `badges` are the `{ label, tone }` of each order in which it is the best. */
export default function OfferCard({ offer, badges, nowMs, canAccept }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chatButtonProps =
    useWindowDimensions().width < MIN_WIDTH_FOR_CHAT_LABEL
      ? { isIcon: true, tone: 'primary' }
      : { variant: 'secondary', isCompact: true, flex: 1 };
  const { id: offerId, jobId, workshopId, distanceKm, note } = offer;

  const badgeRow = badges.length > 0 && (
    <Row wrap gap="xs" style={styles.shrink}>
      {badges.map(({ label, tone }) => (
        <Badge key={label} label={label} tone={tone} />
      ))}
    </Row>
  );

  return (
    <Card>
      <WorkshopIdentity
        workshop={offer.workshop}
        distanceKm={distanceKm}
        right={badgeRow}
        onPress={() => navigation.navigate('WorkshopProfile', { workshopId, distanceKm })}
      />
      <Column gap="sm">
        <OfferTerms offer={offer} />
        <Row wrap gap="xs" justify="space-between" style={styles.remarks}>
          {note !== '' && (
            <AppText variant="caption" style={styles.shrink}>
              {note}
            </AppText>
          )}
          <AppText variant="caption" isMuted>
            {t('offers.validFor', { duration: formatRemainingTime(offer.expiresAt, nowMs) })}
          </AppText>
        </Row>
      </Column>
      <Row wrap={!chatButtonProps.isIcon} gap="sm">
        <ChatButton jobId={jobId} workshopId={workshopId} {...chatButtonProps} />
        {canAccept && (
          <Button
            isCompact
            flex={2}
            label={t('offers.accept', { amount: formatCents(offer.totalCents) })}
            onPress={() => navigation.navigate('PaymentHold', { jobId, offerId })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 }, remarks: { columnGap: spacing.md } });
