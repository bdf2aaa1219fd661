import PasswordField from '../../../components/account/PasswordField';
import FieldSheet from '../../../components/FieldSheet';
import { useSetPassword } from '../../../hooks/profileHooks';
import { useTranslation } from '../../../i18n';

const MIN_PASSWORD_LENGTH = 8;
const PASSWORD_RULES = {
  validate: (password) => password.length >= MIN_PASSWORD_LENGTH || 'password_too_short',
};

export default function PasswordSheet({ user, onClose }) {
  const { t } = useTranslation();
  const mutation = useSetPassword();
  return (
    <FieldSheet
      isVisible
      title={user.hasPassword ? t('profile.changePassword') : t('profile.setPassword')}
      message={t('profile.passwordMessage')}
      field={{
        as: PasswordField,
        name: 'password',
        rules: PASSWORD_RULES,
        label: t('profile.newPassword'),
        hint: t('profile.passwordHint'),
        autoComplete: 'new-password',
        autoFocus: true,
      }}
      mutation={mutation}
      successMessage={t('profile.passwordSaved')}
      onClose={onClose}
    />
  );
}
