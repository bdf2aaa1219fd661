import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import LicencePlate from '../../../components/LicencePlate';
import {
  AppText,
  Card,
  Column,
  EmptyState,
  Icon,
  IconButton,
  PlaceholderScreen,
  Row,
  Screen,
} from '../../../components/ui';
import { queryKeys } from '../../../hooks/queryKeys';
import { useVehicles } from '../../../hooks/vehicleHooks';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { getVehicleName } from '../../../utils/jobLabels';
import { formatKilometres } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import VehicleRecords from './VehicleRecords';

export default function VehicleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const vehiclesQuery = useVehicles();
  const vehicle = vehiclesQuery.data?.find(({ id }) => id === route.params.vehicleId);

  if (!vehiclesQuery.data) {
    return <PlaceholderScreen title={t('vehicles.vehicle')} query={vehiclesQuery} />;
  }
  if (!vehicle) {
    return (
      <Screen title={t('vehicles.vehicle')}>
        <EmptyState
          icon="car-sport"
          tone="neutral"
          title={t('vehicles.deleted')}
          message={t('vehicles.deletedMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={getVehicleName(vehicle)}
      subtitle={vehicle.isDefault && t('vehicles.defaultVehicle')}
      headerRight={
        <IconButton
          icon="create-outline"
          label={t('vehicles.edit')}
          onPress={() => navigation.navigate('VehicleForm', { vehicle })}
        />
      }
      onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.vehicles })}
    >
      <Card>
        <Row wrap justify="space-between">
          <Column gap="sm" align="flex-start" style={styles.details}>
            <LicencePlate plate={vehicle.plate} isLarge />
            <AppText isMuted>
              {joinDetails(vehicle.year, formatKilometres(vehicle.mileageKm))}
            </AppText>
          </Column>
          <Icon name="car-sport" size={64} color={colors.tintBorder} />
        </Row>
      </Card>
      <VehicleRecords vehicleId={vehicle.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
