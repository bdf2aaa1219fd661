import { useTranslation } from '../../i18n';
import { Notice } from '../ui';

/** The preset reason in the reader's language, followed by the reviewer's own words. */
export default function RejectionNotice({ reasonCode, reason }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      icon="chatbox-ellipses"
      title={t(`rejectionExplanations.${reasonCode}`)}
      message={reason}
    />
  );
}
