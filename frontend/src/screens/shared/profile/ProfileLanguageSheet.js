import LanguageSheet from '../../../components/account/LanguageSheet';
import { useUpdateProfile } from '../../../hooks/profileHooks';

/** The server stores the language, because pushes and emails use it too. */
export default function ProfileLanguageSheet({ onClose }) {
  const mutation = useUpdateProfile();
  return (
    <LanguageSheet
      isVisible
      pendingLanguage={mutation.isPending && mutation.variables.language}
      error={mutation.error}
      onSelect={(language) => mutation.mutate({ language }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
