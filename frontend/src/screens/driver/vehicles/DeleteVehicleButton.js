import { useNavigation } from '@react-navigation/native';
import { Button, ConfirmSheet } from '../../../components/ui';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { getVehicleName } from '../../../utils/jobLabels';

export default function DeleteVehicleButton({ vehicle, mutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmation = useDisclosure();

  function handleDeleted() {
    confirmation.onClose();
    showToast(t('vehicles.deleted'));
    navigation.popToTop();
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('vehicles.delete')}
        onPress={confirmation.onOpen}
      />
      <ConfirmSheet
        {...confirmation}
        title={t('vehicles.deleteTitle', { name: getVehicleName(vehicle) })}
        message={t('vehicles.deleteMessage')}
        confirmLabel={t('common.delete')}
        mutation={mutation}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: handleDeleted })}
      />
    </>
  );
}
