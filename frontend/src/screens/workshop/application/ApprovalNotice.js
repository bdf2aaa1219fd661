import { Notice } from '../../../components/ui';
import { useMembership } from '../../../hooks/membershipHooks';
import { useTranslation } from '../../../i18n';

export default function ApprovalNotice() {
  const { t } = useTranslation();
  const isSuspended = useMembership().data?.workshop?.status === 'suspended';
  return isSuspended ? <Notice tone="error" title={t('approval.suspended.title')} /> : null;
}
