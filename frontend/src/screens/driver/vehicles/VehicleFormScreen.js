import { useForm } from 'react-hook-form';
import { Button, DiscardGuard, ErrorNotice, Screen } from '../../../components/ui';
import { useDeleteVehicle, useSaveVehicle, useVehicles } from '../../../hooks/vehicleHooks';
import { useTranslation } from '../../../i18n';
import { applyFieldErrors } from '../../../utils/forms';
import { getVehicleName } from '../../../utils/jobLabels';
import { formatInteger } from '../../../utils/numberFormat';
import { parseWholeNumber } from '../../../utils/numberInput';
import DeleteButton from './DeleteButton';
import VehicleFields from './VehicleFields';

const EMPTY_VALUES = { make: '', model: '', plate: '', year: '', mileageKm: '', isDefault: false };

function buildFormValues({ make, model, plate, year, mileageKm, isDefault }) {
  return { make, model, plate, year: String(year), mileageKm: formatInteger(mileageKm), isDefault };
}

function buildVehicleRequest(values) {
  return {
    ...values,
    year: parseWholeNumber(values.year).value,
    mileageKm: parseWholeNumber(values.mileageKm).value,
  };
}

/** Edits `vehicle` or adds one. With `isForEmergency`, Home sends the request after the save. */
export default function VehicleFormScreen({ navigation, route }) {
  const { vehicle, isForEmergency = false } = route.params ?? {};
  const { t } = useTranslation();
  const hasVehicles = useVehicles().data?.length > 0;
  const saveMutation = useSaveVehicle(vehicle?.id);
  const deleteMutation = useDeleteVehicle(vehicle?.id);
  const form = useForm({ defaultValues: vehicle ? buildFormValues(vehicle) : EMPTY_VALUES });

  function closeForm(savedVehicle) {
    if (isForEmergency) {
      navigation.popTo('Tabs', { screen: 'Home', params: { emergencyVehicleId: savedVehicle.id } });
    } else {
      navigation.goBack();
    }
  }

  const saveVehicle = form.handleSubmit((values) =>
    saveMutation.mutate(buildVehicleRequest(values), {
      onSuccess: closeForm,
      onError: (error) => applyFieldErrors(form, error),
    }),
  );

  const footer = (
    <>
      <ErrorNotice error={saveMutation.error} />
      <Button
        variant={isForEmergency ? 'danger' : 'primary'}
        label={isForEmergency ? t('vehicles.saveAndRequestHelp') : t('common.save')}
        isBusy={saveMutation.isPending}
        onPress={saveVehicle}
      />
    </>
  );

  return (
    <Screen title={vehicle ? t('vehicles.edit') : t('vehicles.add')} footer={footer}>
      <VehicleFields form={form} canBecomeDefault={hasVehicles && !vehicle?.isDefault} />
      {vehicle && (
        <DeleteButton
          label={t('vehicles.delete')}
          title={t('vehicles.deleteTitle', { name: getVehicleName(vehicle) })}
          message={t('vehicles.deleteMessage')}
          successMessage={t('vehicles.deleted')}
          mutation={deleteMutation}
          onDeleted={navigation.popToTop}
        />
      )}
      <DiscardGuard
        isDirty={form.formState.isDirty && deleteMutation.isIdle}
        mutation={saveMutation}
      />
    </Screen>
  );
}
