import { ConfirmSheet } from '../../../components/ui';
import { useUpdateProfile } from '../../../hooks/profileHooks';
import { useTranslation } from '../../../i18n';

export default function RemovePhotoSheet({ onClose }) {
  const { t } = useTranslation();
  const mutation = useUpdateProfile();
  return (
    <ConfirmSheet
      isVisible
      title={t('profile.removePhotoTitle')}
      message={t('profile.removePhotoMessage')}
      confirmLabel={t('profile.removePhoto')}
      mutation={mutation}
      onConfirm={() => mutation.mutate({ avatarMediaId: null }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
