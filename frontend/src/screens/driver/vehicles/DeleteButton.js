import { Button, ConfirmSheet } from '../../../components/ui';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';

/** Runs `mutation` after a confirmation with `title` and `message`. */
export default function DeleteButton({
  label,
  title,
  message,
  successMessage,
  mutation,
  onDeleted,
}) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();

  function handleDeleted() {
    confirmation.onClose();
    showToast(successMessage);
    onDeleted();
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={label}
        onPress={confirmation.onOpen}
      />
      <ConfirmSheet
        {...confirmation}
        title={title}
        message={message}
        confirmLabel={t('common.delete')}
        mutation={mutation}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: handleDeleted })}
      />
    </>
  );
}
