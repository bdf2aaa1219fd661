import { Notice } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatShortDate } from '../../../utils/dateFormat';

/** What a reviewer should know before deciding an open dispute. */
export default function CaseNotices({ dispute }) {
  const { t } = useTranslation();
  return (
    <>
      {dispute.autoRefundAt !== null && (
        <Notice
          tone="error"
          icon="time"
          title={t('disputeCase.deletionTitle')}
          message={t('disputeCase.deletionMessage', {
            date: formatShortDate(dispute.autoRefundAt),
          })}
        />
      )}
      {dispute.workshopStatement === null && (
        <Notice
          tone="warning"
          title={t('disputeCase.missingStatementTitle')}
          message={t('disputeCase.missingStatementMessage')}
        />
      )}
    </>
  );
}
