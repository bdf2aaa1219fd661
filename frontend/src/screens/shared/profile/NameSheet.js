import NameField from '../../../components/account/NameField';
import FieldSheet from '../../../components/FieldSheet';
import { useUpdateProfile } from '../../../hooks/profileHooks';
import { useTranslation } from '../../../i18n';
import { REQUIRED_TEXT } from '../../../utils/forms';

export default function NameSheet({ user, onClose }) {
  const { t } = useTranslation();
  const mutation = useUpdateProfile();
  const hint = user.role === 'workshop_member' ? t('profile.verifiedNameHint') : undefined;
  return (
    <FieldSheet
      isVisible
      title={t('profile.changeName')}
      field={{ as: NameField, name: 'name', rules: REQUIRED_TEXT, hint, autoFocus: true }}
      defaultValue={user.name}
      mutation={mutation}
      successMessage={t('profile.nameSaved')}
      onClose={onClose}
    />
  );
}
