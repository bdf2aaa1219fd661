import { useTranslation } from '../../i18n';
import { getVehicleName } from '../../utils/jobLabels';
import { joinDetails } from '../../utils/text';
import { BottomSheet, Button, ListCard, RadioRow } from '../ui';

export default function VehicleSheet({ vehicles, selectedId, onSelect, onAdd, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('requests.chooseVehicle')}
      footer={<Button variant="secondary" icon="add" label={t('vehicles.add')} onPress={onAdd} />}
      {...sheetProps}
    >
      <ListCard role="radiogroup">
        {vehicles.map((vehicle) => (
          <RadioRow
            key={vehicle.id}
            title={getVehicleName(vehicle)}
            subtitle={joinDetails(vehicle.plate, vehicle.isDefault && t('vehicles.default'))}
            isSelected={vehicle.id === selectedId}
            onPress={() => onSelect(vehicle.id)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
