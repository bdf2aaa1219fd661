import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatDayAndTime } from '../../utils/dateFormat';
import { formatMinutes } from '../../utils/numberFormat';
import { AppText, Badge, Column } from '../ui';
import WorkshopIdentity from '../WorkshopIdentity';
import PriceBreakdown from './PriceBreakdown';

/** An offer's terms: workshop, arrival or slot, what it covers, and the price. */
export default function OfferSummary({ offer }) {
  const header = (
    <Column gap="sm" style={styles.header}>
      <WorkshopIdentity
        workshop={offer.workshop}
        distanceKm={offer.distanceKm}
        right={offer.etaMin !== null && <Badge label={formatMinutes(offer.etaMin)} />}
      />
      {offer.slotStart !== null && (
        <Badge icon="calendar" label={formatDayAndTime(offer.slotStart)} style={styles.slot} />
      )}
      {Boolean(offer.note) && <AppText isMuted>{offer.note}</AppText>}
    </Column>
  );
  return <PriceBreakdown offer={offer} header={header} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  slot: { alignSelf: 'flex-start' },
});
