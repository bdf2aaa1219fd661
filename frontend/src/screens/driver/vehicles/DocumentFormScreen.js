import dayjs from 'dayjs';
import { useForm } from 'react-hook-form';
import DocumentFileField from '../../../components/media/DocumentFileField';
import {
  Button,
  ChipGroup,
  DateField,
  DiscardGuard,
  ErrorNotice,
  FormField,
  Screen,
} from '../../../components/ui';
import { useScrollToEnd } from '../../../hooks/useScrollToEnd';
import { useUploads } from '../../../hooks/useUploads';
import {
  useDeleteVehicleDocument,
  useSaveVehicleDocument,
} from '../../../hooks/vehicleRecordHooks';
import { useTranslation } from '../../../i18n';
import { formatIsoDate } from '../../../utils/dateFormat';
import { applyFieldErrors } from '../../../utils/forms';
import DeleteButton from './DeleteButton';

const DOCUMENT_KINDS = ['registration', 'insurance', 'inspection', 'invoice', 'other'];
const KIND_RULES = { required: 'document_kind_required' };

function buildFormValues({ kind = null, expiresOn = null } = {}) {
  return { kind, expiresOn: expiresOn && dayjs(expiresOn).toDate() };
}

/** Shows and edits `document` of `vehicleId`, or adds one. */
export default function DocumentFormScreen({ navigation, route }) {
  const { vehicleId, document } = route.params;
  const { t } = useTranslation();
  const uploader = useUploads({ initialMedia: document ? [document.media] : [] });
  const saveMutation = useSaveVehicleDocument(vehicleId, document?.id);
  const deleteMutation = useDeleteVehicleDocument(vehicleId, document?.id);
  const form = useForm({ defaultValues: buildFormValues(document) });
  const { scrollRef, scrollToEnd } = useScrollToEnd();
  const { isDirty, isSubmitted } = form.formState;
  const [mediaId] = uploader.mediaIds;
  const hasChanges = isDirty || !uploader.isSettled || mediaId !== document?.media.id;
  const title = document ? t(`vehicleDocuments.kinds.${document.kind}`) : t('vehicleDocuments.add');

  function saveDocument({ kind, expiresOn }) {
    if (!mediaId) return;
    saveMutation.mutate(
      { kind, mediaId, expiresOn: expiresOn && formatIsoDate(expiresOn) },
      { onSuccess: () => navigation.goBack(), onError: (error) => applyFieldErrors(form, error) },
    );
  }

  const footer = (hasChanges || !document) && (
    <>
      <ErrorNotice error={saveMutation.error} />
      <Button
        label={t('common.save')}
        isBusy={saveMutation.isPending}
        isDisabled={!uploader.isSettled}
        onPress={form.handleSubmit(saveDocument, mediaId ? scrollToEnd : undefined)}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer} scrollRef={scrollRef}>
      <DocumentFileField uploader={uploader} title={document && title} isSubmitted={isSubmitted} />
      <FormField
        as={ChipGroup}
        control={form.control}
        name="kind"
        rules={KIND_RULES}
        label={t('vehicleDocuments.kind')}
        options={DOCUMENT_KINDS.map((value) => ({
          value,
          label: t(`vehicleDocuments.kinds.${value}`),
        }))}
      />
      <FormField
        as={DateField}
        control={form.control}
        name="expiresOn"
        label={t('vehicleDocuments.expiresOn')}
        hint={t('vehicleDocuments.reminderHint')}
        isClearable
      />
      {document && (
        <DeleteButton
          label={t('vehicleDocuments.delete')}
          title={t('vehicleDocuments.deleteTitle')}
          message={t('vehicles.cannotBeUndone')}
          successMessage={t('vehicleDocuments.deleted')}
          mutation={deleteMutation}
          onDeleted={navigation.goBack}
        />
      )}
      <DiscardGuard isDirty={hasChanges && deleteMutation.isIdle} mutation={saveMutation} />
    </Screen>
  );
}
