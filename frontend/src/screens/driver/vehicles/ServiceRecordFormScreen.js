import dayjs from 'dayjs';
import { useForm } from 'react-hook-form';
import { Button, DiscardGuard, ErrorNotice, Screen } from '../../../components/ui';
import { useDeleteServiceRecord, useSaveServiceRecord } from '../../../hooks/vehicleRecordHooks';
import { useTranslation } from '../../../i18n';
import { formatIsoDate } from '../../../utils/dateFormat';
import { applyFieldErrors } from '../../../utils/forms';
import { formatCentsInput, formatInteger } from '../../../utils/numberFormat';
import { parseWholeNumber } from '../../../utils/numberInput';
import DeleteButton from './DeleteButton';
import ServiceRecordFields, { parseOptionalCents } from './ServiceRecordFields';

function buildFormValues(record) {
  if (!record) return { description: '', date: new Date(), mileageKm: '', amountCents: '' };
  return {
    description: record.description,
    date: dayjs(record.date).toDate(),
    mileageKm: formatInteger(record.mileageKm),
    amountCents: record.amountCents === null ? '' : formatCentsInput(record.amountCents),
  };
}

function buildRecordRequest(values) {
  return {
    description: values.description,
    date: formatIsoDate(values.date),
    mileageKm: parseWholeNumber(values.mileageKm).value,
    amountCents: parseOptionalCents(values.amountCents).value,
  };
}

/** Edits the driver's own `record` in the history of `vehicleId`, or adds one. */
export default function ServiceRecordFormScreen({ navigation, route }) {
  const { vehicleId, record } = route.params;
  const { t } = useTranslation();
  const saveMutation = useSaveServiceRecord(vehicleId, record?.id);
  const deleteMutation = useDeleteServiceRecord(vehicleId, record?.id);
  const form = useForm({ defaultValues: buildFormValues(record) });

  const saveRecord = form.handleSubmit((values) =>
    saveMutation.mutate(buildRecordRequest(values), {
      onSuccess: () => navigation.goBack(),
      onError: (error) => applyFieldErrors(form, error),
    }),
  );

  const footer = (
    <>
      <ErrorNotice error={saveMutation.error} />
      <Button label={t('common.save')} isBusy={saveMutation.isPending} onPress={saveRecord} />
    </>
  );

  return (
    <Screen title={record ? t('serviceHistory.edit') : t('serviceHistory.add')} footer={footer}>
      <ServiceRecordFields control={form.control} />
      {record && (
        <DeleteButton
          label={t('serviceHistory.delete')}
          title={t('serviceHistory.deleteTitle')}
          message={t('vehicles.cannotBeUndone')}
          successMessage={t('serviceHistory.deleted')}
          mutation={deleteMutation}
          onDeleted={navigation.goBack}
        />
      )}
      <DiscardGuard
        isDirty={form.formState.isDirty && deleteMutation.isIdle}
        mutation={saveMutation}
      />
    </Screen>
  );
}
