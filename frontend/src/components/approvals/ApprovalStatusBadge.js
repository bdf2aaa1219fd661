import { useTranslation } from '../../i18n';
import { Badge } from '../ui';

const STATUS_TONES = {
  incomplete: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  suspended: 'error',
  withdrawn: 'neutral',
  closed: 'neutral',
};

/** The status of an application, a workshop or a mechanic. `label` defaults to the reviewer's. */
export default function ApprovalStatusBadge({ status, label }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={label ?? t(`reviewer.statuses.${status}`)} />;
}
