import EmailField from '../../../components/account/EmailField';
import FieldSheet from '../../../components/FieldSheet';
import { useCreateInvitation } from '../../../hooks/membershipHooks';
import { useTranslation } from '../../../i18n';
import { REQUIRED_TEXT } from '../../../utils/forms';

export default function InviteSheet({ workshopId, onClose }) {
  const { t } = useTranslation();
  const mutation = useCreateInvitation(workshopId);

  return (
    <FieldSheet
      isVisible
      title={t('team.invite')}
      message={t('team.inviteMessage')}
      field={{
        as: EmailField,
        name: 'email',
        rules: REQUIRED_TEXT,
        label: t('team.email'),
        placeholder: '',
        autoComplete: 'off',
        autoFocus: true,
        enterKeyHint: 'send',
      }}
      confirmLabel={t('team.sendInvitation')}
      mutation={mutation}
      successMessage={t('team.invitationSent')}
      onClose={onClose}
    />
  );
}
