import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../i18n';
import { colors, radius, shadows } from '../../theme/tokens';
import { getVehicleName } from '../../utils/jobLabels';
import { AppText, Icon, Touchable } from '../ui';
import { fieldStyles } from '../ui/FieldFrame';
import VehicleSheet from './VehicleSheet';

/** Shows `vehicle` and switches among `vehicles`. Without any, it opens the vehicle form. */
export default function VehicleSwitcher({ vehicles, vehicle, isFloating = false, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const name = vehicle ? getVehicleName(vehicle) : t('vehicles.add');

  function selectVehicle(vehicleId) {
    sheet.onClose();
    onSelect(vehicleId);
  }

  function openVehicleForm() {
    sheet.onClose();
    navigation.navigate('VehicleForm');
  }

  return (
    <>
      <Touchable
        aria-label={vehicle ? t('requests.changeVehicle', { name }) : name}
        style={[fieldStyles.box, isFloating && styles.floating]}
        onPress={vehicle ? sheet.onOpen : openVehicleForm}
      >
        <Icon name="car-sport" color={colors.primary} />
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {name}{' '}
          <AppText variant="mono" isMuted>
            {vehicle?.plate}
          </AppText>
        </AppText>
        <Icon name={vehicle ? 'chevron-down' : 'add'} size={18} />
      </Touchable>
      <VehicleSheet
        {...sheet}
        vehicles={vehicles}
        selectedId={vehicle?.id}
        onSelect={selectVehicle}
        onAdd={openVehicleForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  floating: { minHeight: 48, borderWidth: 0, borderRadius: radius.pill, ...shadows.floating },
  name: { flex: 1 },
});
