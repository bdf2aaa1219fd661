import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import ChatButton from '../../../components/chat/ChatButton';
import { AppText, Badge, Button, Card, Column, Row } from '../../../components/ui';
import WorkshopIdentity from '../../../components/WorkshopIdentity';
import { useTranslation } from '../../../i18n';
import { formatCents } from '../../../utils/numberFormat';
import OfferTerms from './OfferTerms';
import { formatRemainingTime } from './remainingTime';

/** An open offer. `badges` are the `{ label, tone }` of each order in which it is the best. */
export default function OfferCard({ offer, badges, nowMs, canAccept }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: offerId, jobId, workshopId, distanceKm, note } = offer;

  const badgeColumn = badges.length > 0 && (
    <Column gap="xs" align="flex-end">
      {badges.map(({ label, tone }) => (
        <Badge key={label} label={label} tone={tone} />
      ))}
    </Column>
  );

  return (
    <Card>
      <WorkshopIdentity
        workshop={offer.workshop}
        distanceKm={distanceKm}
        right={badgeColumn}
        onPress={() => navigation.navigate('WorkshopProfile', { workshopId, distanceKm })}
      />
      <Column gap="sm">
        <OfferTerms offer={offer} />
        <Row wrap gap="xs">
          {note !== '' && (
            <AppText variant="caption" style={styles.note}>
              {note}
            </AppText>
          )}
          <AppText variant="caption" isMuted>
            {t('offers.validFor', { duration: formatRemainingTime(offer.expiresAt, nowMs) })}
          </AppText>
        </Row>
      </Column>
      <Row wrap gap="sm">
        <ChatButton jobId={jobId} workshopId={workshopId} variant="secondary" isCompact flex={1} />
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

const styles = StyleSheet.create({ note: { flexShrink: 1 } });
