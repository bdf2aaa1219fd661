import { StyleSheet } from 'react-native';
import LocationButton from '../../../components/map/LocationButton';
import { AppText, Card, Column, IconTile, Row } from '../../../components/ui';
import { useDevicePosition } from '../../../hooks/useDevicePosition';
import { useTranslation } from '../../../i18n';
import { isApproximatePosition } from '../../../utils/positionAccuracy';

// Five decimals resolve about one metre.
function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** The coordinates to read out in an emergency call. */
export default function CoordinatesCard() {
  const { t } = useTranslation();
  const device = useDevicePosition();
  const status =
    device.position && isApproximatePosition(device.position) ? 'approximate' : device.status;
  return (
    <Card variant="tinted">
      <Row>
        <IconTile icon="location" tone="brand" />
        <Column gap="xxs" flex={1}>
          {device.position ? (
            <AppText variant="mono" selectable style={styles.coordinates}>
              {formatCoordinates(device.position)}
            </AppText>
          ) : (
            <AppText variant="bodyStrong">{t('location.ownPosition')}</AppText>
          )}
          <AppText variant="caption" isMuted>
            {t(`safety.positionMessages.${status}`)}
          </AppText>
        </Column>
      </Row>
      {!device.position && device.status !== 'locating' && <LocationButton device={device} />}
    </Card>
  );
}

const styles = StyleSheet.create({ coordinates: { fontSize: 18, lineHeight: 24 } });
