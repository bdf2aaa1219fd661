import { Button, EmptyState, IconButton, QueryList, Screen } from '../../../components/ui';
import { useVehicles } from '../../../hooks/vehicleHooks';
import { useTranslation } from '../../../i18n';
import VehicleCard from './VehicleCard';

export default function VehiclesScreen({ navigation }) {
  const { t } = useTranslation();
  const vehiclesQuery = useVehicles();
  const addVehicle = () => navigation.navigate('VehicleForm');

  return (
    <Screen
      title={t('vehicles.title')}
      headerRight={
        <IconButton icon="add" tone="primary" label={t('vehicles.add')} onPress={addVehicle} />
      }
      isScrollable={false}
    >
      <QueryList
        query={vehiclesQuery}
        renderItem={(vehicle) => (
          <VehicleCard
            vehicle={vehicle}
            onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
          />
        )}
        empty={
          <EmptyState
            icon="car-sport"
            title={t('vehicles.emptyTitle')}
            message={t('vehicles.emptyMessage')}
          >
            <Button icon="add" label={t('vehicles.add')} onPress={addVehicle} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
