import NameField from '../../../components/account/NameField';
import { useUpdateProfile } from '../../../hooks/profileHooks';
import { useTranslation } from '../../../i18n';
import { REQUIRED_TEXT } from '../../../utils/forms';
import FieldSheet from './FieldSheet';

export default function NameSheet({ user, onClose }) {
  const { t } = useTranslation();
  const mutation = useUpdateProfile();
  return (
    <FieldSheet
      title={t('profile.changeName')}
      field={{ as: NameField, name: 'name', rules: REQUIRED_TEXT }}
      defaultValue={user.name}
      mutation={mutation}
      successMessage={t('profile.nameSaved')}
      onClose={onClose}
    />
  );
}
