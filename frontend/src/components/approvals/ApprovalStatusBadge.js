import { useTranslation } from '../../i18n';
import { Badge } from '../ui';

const STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  suspended: 'error',
  withdrawn: 'neutral',
  closed: 'neutral',
};

/** The status of an application, a workshop or a mechanic, in a reviewer's words. */
export default function ApprovalStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`reviewer.statuses.${status}`)} />;
}
