import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { Button, ErrorNotice } from '../../../components/ui';
import { useFontScale } from '../../../components/ui/fontScale';
import VehicleSwitcher from '../../../components/vehicle/VehicleSwitcher';
import { useDevicePosition } from '../../../hooks/useDevicePosition';
import { useVehicles } from '../../../hooks/vehicleHooks';
import { useTranslation } from '../../../i18n';
import { findSelectedVehicle } from '../../../utils/vehicleSelection';
import ActiveJobCard from './ActiveJobCard';
import AddVehicleCard from './AddVehicleCard';
import BreakdownButton from './BreakdownButton';
import MapHome from './MapHome';
import PostcodeHome from './PostcodeHome';
import { useEmergencyRequest } from './useEmergencyRequest';

// Below this window height, at the default text size, only "Breakdown help" is fixed in the footer.
const MIN_HEIGHT_FOR_FULL_FOOTER = 640;

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height / useFontScale() < MIN_HEIGHT_FOR_FULL_FOOTER;
  const device = useDevicePosition();
  const vehicles = useVehicles().data;
  const [selectedVehicleId, setSelectedVehicleId] = useState(null);
  const form = useForm({ defaultValues: { postcode: '' } });

  const vehicle = findSelectedVehicle(vehicles, selectedVehicleId);
  const needsVehicle = vehicles?.length === 0;
  const needsPostcode = ['denied', 'unavailable'].includes(device.status);
  const getPostcode = () => (needsPostcode ? form.getValues('postcode') : '');
  const emergency = useEmergencyRequest({
    device,
    getPostcode,
    needsVehicle,
    onPositionMissing: () => form.setFocus('postcode'),
  });

  function clearRequestError() {
    if (emergency.isError) emergency.reset();
  }

  function openServiceForm() {
    navigation.navigate('BookService', { vehicleId: vehicle?.id, postcode: getPostcode() });
  }

  const vehicleSwitcher = vehicle && (
    <VehicleSwitcher
      vehicles={vehicles}
      vehicle={vehicle}
      isFloating={!needsPostcode}
      onSelect={setSelectedVehicleId}
    />
  );
  const serviceButton = (
    <Button
      variant="secondary"
      icon="calendar-outline"
      isCompact={isCompact}
      label={t('home.bookService')}
      onPress={openServiceForm}
    />
  );
  const content = (
    <>
      <ActiveJobCard />
      {needsVehicle && <AddVehicleCard isCompact={isCompact} />}
      {isCompact && serviceButton}
    </>
  );
  const footer = (
    <>
      <ErrorNotice error={emergency.error} />
      <BreakdownButton
        isCompact={isCompact}
        isBusy={emergency.isPending}
        onPress={() => emergency.mutate(vehicle?.id)}
      />
      {!isCompact && serviceButton}
    </>
  );

  if (needsPostcode) {
    return (
      <PostcodeHome
        device={device}
        control={form.control}
        footer={footer}
        onChangePostcode={clearRequestError}
      >
        {vehicleSwitcher}
        {content}
      </PostcodeHome>
    );
  }
  return (
    <MapHome position={device.position} vehicleSwitcher={vehicleSwitcher} footer={footer}>
      {content}
    </MapHome>
  );
}
