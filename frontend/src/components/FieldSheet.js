import { useForm } from 'react-hook-form';
import { useTranslation } from '../i18n';
import { showToast } from '../stores/toastStore';
import { applyFieldErrors } from '../utils/forms';
import { ConfirmSheet, FormField } from './ui';

/** A sheet that saves one field through `mutation`. `field` holds the props of its `FormField`. */
export default function FieldSheet({
  field,
  defaultValue = '',
  mutation,
  successMessage,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { [field.name]: defaultValue } });

  function handleSaved() {
    if (successMessage) showToast(successMessage);
    onClose();
  }

  const saveField = form.handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess: handleSaved,
      onError: (error) => applyFieldErrors(form, error),
    }),
  );

  return (
    <ConfirmSheet
      variant="primary"
      confirmLabel={t('common.save')}
      mutation={mutation}
      onConfirm={saveField}
      onClose={onClose}
      {...sheetProps}
    >
      <FormField control={form.control} onSubmitEditing={saveField} {...field} />
    </ConfirmSheet>
  );
}
