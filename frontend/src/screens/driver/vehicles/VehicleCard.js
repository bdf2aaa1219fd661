import LicencePlate from '../../../components/LicencePlate';
import { AppText, Badge, Card, Column, Icon, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { getVehicleName } from '../../../utils/jobLabels';
import { formatKilometres } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';

export default function VehicleCard({ vehicle, onPress }) {
  const { t } = useTranslation();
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
    </Card>
  );
}
