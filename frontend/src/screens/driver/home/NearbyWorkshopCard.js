import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, Icon, Row } from '../../../components/ui';
import WorkshopIdentity from '../../../components/WorkshopIdentity';
import { colors } from '../../../theme/tokens';
import { getCategoryLabel } from '../../../utils/jobLabels';

export default function NearbyWorkshopCard({ workshop, onPress }) {
  const namedServices = workshop.services.filter((service) => service !== 'other');
  return (
    <Card onPress={onPress}>
      <WorkshopIdentity
        workshop={workshop}
        distanceKm={workshop.distanceKm}
        right={<Icon name="chevron-forward" size={18} color={colors.textMuted} />}
      />
      <Row gap="xs">
        <Icon name="location-outline" size={16} color={colors.textMuted} />
        <AppText variant="caption" isMuted style={styles.address}>
          {[workshop.address, workshop.city].join(', ')}
        </AppText>
      </Row>
      <Row wrap gap="xs">
        {namedServices.map((service) => (
          <Badge key={service} label={getCategoryLabel(service)} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ address: { flex: 1 } });
