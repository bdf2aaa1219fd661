import LicencePlate from '../../../components/LicencePlate';
import { AppText, Badge, Card, Column, Icon, Notice, Row } from '../../../components/ui';
import { useServiceRecords, useVehicleDocuments } from '../../../hooks/vehicleRecordHooks';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dateFormat';
import { getVehicleName } from '../../../utils/jobLabels';
import { formatKilometres } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import { getExpiryState } from './documentExpiry';

export default function VehicleCard({ vehicle, onPress }) {
  const { t } = useTranslation();
  const expiringDocument = useVehicleDocuments(vehicle.id).data?.find(
    ({ expiresOn }) => getExpiryState(expiresOn) === 'expiring',
  );
  // Loaded with the list, so that a vehicle is readable offline without having been opened.
  useServiceRecords(vehicle.id);

  return (
    <Card onPress={onPress}>
      <Row>
        <Column flex={1}>
          <Column gap="xxs">
            <AppText variant="heading">{getVehicleName(vehicle)}</AppText>
            <AppText variant="caption" isMuted>
              {joinDetails(vehicle.year, formatKilometres(vehicle.mileageKm))}
            </AppText>
          </Column>
          <Row wrap gap="sm">
            <LicencePlate plate={vehicle.plate} />
            {vehicle.isDefault && <Badge label={t('vehicles.default')} />}
          </Row>
        </Column>
        <Icon name="car-sport" size={64} color={colors.tintBorder} />
      </Row>
      {expiringDocument && (
        <Notice
          tone="warning"
          icon="time"
          message={t('vehicleDocuments.expiringNotice', {
            kind: t(`vehicleDocuments.kinds.${expiringDocument.kind}`),
            date: formatDate(expiringDocument.expiresOn),
          })}
        />
      )}
    </Card>
  );
}
