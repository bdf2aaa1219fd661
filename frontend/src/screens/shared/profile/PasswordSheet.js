import PasswordField from '../../../components/account/PasswordField';
import { useSetPassword } from '../../../hooks/profileHooks';
import { useTranslation } from '../../../i18n';
import FieldSheet from './FieldSheet';

const MIN_PASSWORD_LENGTH = 8;
const PASSWORD_RULES = {
  validate: (password) => password.length >= MIN_PASSWORD_LENGTH || 'password_too_short',
};

export default function PasswordSheet({ user, onClose }) {
  const { t } = useTranslation();
  const mutation = useSetPassword();
  return (
    <FieldSheet
      title={user.hasPassword ? t('profile.changePassword') : t('profile.setPassword')}
      message={t('profile.passwordMessage')}
      field={{
        as: PasswordField,
        name: 'password',
        rules: PASSWORD_RULES,
        label: t('profile.newPassword'),
        hint: t('profile.passwordHint'),
        autoComplete: 'new-password',
      }}
      mutation={mutation}
      successMessage={t('profile.passwordSaved')}
      onClose={onClose}
    />
  );
}
