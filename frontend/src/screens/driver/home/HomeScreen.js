import { useState } from 'react';
import { Button, ErrorNotice } from '../../../components/ui';
import { useDevicePosition } from '../../../hooks/useDevicePosition';
import { useVehicles } from '../../../hooks/vehicleHooks';
import { useTranslation } from '../../../i18n';
import { findSelectedVehicle } from '../requests/vehicleSelection';
import VehicleSwitcher from '../requests/VehicleSwitcher';
import ActiveJobCard from './ActiveJobCard';
import AddVehicleCard from './AddVehicleCard';
import BreakdownButton from './BreakdownButton';
import MapHome from './MapHome';
import PostcodeHome from './PostcodeHome';
import { useEmergencyRequest } from './useEmergencyRequest';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const device = useDevicePosition();
  const vehicles = useVehicles().data;
  const [selectedVehicleId, setSelectedVehicleId] = useState(null);
  const [typedPostcode, setTypedPostcode] = useState('');

  const vehicle = findSelectedVehicle(vehicles, selectedVehicleId);
  const needsVehicle = vehicles?.length === 0;
  const needsPostcode = ['denied', 'unavailable'].includes(device.status);
  const postcode = needsPostcode ? typedPostcode : '';
  const emergency = useEmergencyRequest({ device, postcode, needsVehicle });

  function changePostcode(text) {
    if (emergency.isError) emergency.reset();
    setTypedPostcode(text);
  }

  const vehicleSwitcher = vehicles && (
    <VehicleSwitcher
      vehicles={vehicles}
      vehicle={vehicle}
      isFloating={!needsPostcode}
      onSelect={setSelectedVehicleId}
    />
  );
  const actions = (
    <>
      <ActiveJobCard />
      <ErrorNotice error={emergency.error} />
      <BreakdownButton isBusy={emergency.isPending} onPress={() => emergency.mutate(vehicle?.id)} />
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('home.bookService')}
        onPress={() => navigation.navigate('BookService', { vehicleId: vehicle?.id, postcode })}
      />
    </>
  );

  if (needsPostcode) {
    return (
      <PostcodeHome device={device} postcode={postcode} onChangePostcode={changePostcode}>
        {needsVehicle ? <AddVehicleCard /> : vehicleSwitcher}
        {actions}
      </PostcodeHome>
    );
  }
  return (
    <MapHome position={device.position} vehicleSwitcher={vehicleSwitcher}>
      {actions}
    </MapHome>
  );
}
