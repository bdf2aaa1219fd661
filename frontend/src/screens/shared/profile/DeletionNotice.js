import dayjs from 'dayjs';
import { Notice } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDate } from '../../../utils/dateFormat';

const DELETION_DEADLINE_DAYS = 30;

export default function DeletionNotice({ requestedAt }) {
  const { t } = useTranslation();
  const date = formatDate(dayjs(requestedAt).add(DELETION_DEADLINE_DAYS, 'day'));
  return (
    <Notice
      tone="warning"
      icon="hourglass"
      title={t('privacy.pendingTitle')}
      message={t('privacy.pendingMessage', { date })}
    />
  );
}
