import { useForm } from 'react-hook-form';
import EmailField from '../../../components/account/EmailField';
import { BottomSheet, Button, ErrorNotice, FormField } from '../../../components/ui';
import { useCreateInvitation } from '../../../hooks/membershipHooks';
import { useTranslation } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';
import { applyFieldErrors, REQUIRED_TEXT } from '../../../utils/forms';

export default function InviteSheet({ workshopId, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: '' } });
  const mutation = useCreateInvitation(workshopId, {
    onSuccess: () => showToast(t('team.invitationSent')),
    onError: (error) => applyFieldErrors(form, error),
  });
  const sendInvitation = form.handleSubmit(({ email }) =>
    mutation.mutate(email, { onSuccess: onClose }),
  );

  return (
    <BottomSheet
      isVisible
      title={t('team.invite')}
      message={t('team.inviteMessage')}
      footer={
        <Button
          label={t('team.sendInvitation')}
          isBusy={mutation.isPending}
          onPress={sendInvitation}
        />
      }
      onClose={onClose}
    >
      <FormField
        as={EmailField}
        control={form.control}
        name="email"
        rules={REQUIRED_TEXT}
        label={t('team.email')}
        placeholder=""
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={sendInvitation}
      />
      {!mutation.error?.fields?.email && <ErrorNotice error={mutation.error} />}
    </BottomSheet>
  );
}
