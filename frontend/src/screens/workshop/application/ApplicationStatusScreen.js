import { useQueryClient } from '@tanstack/react-query';
import { PlaceholderScreen } from '../../../components/ui';
import { queryKeys } from '../../../hooks/queryKeys';
import { useTranslation } from '../../../i18n';
import ApplicationStart from './start/ApplicationStart';
import ApprovalStatus from './status/ApprovalStatus';
import { useApplicant } from './useApplicant';

export default function ApplicationStatusScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { applicant, query } = useApplicant();

  if (!applicant) return <PlaceholderScreen title={t('approval.title')} query={query} />;
  const Content = applicant.member ? ApprovalStatus : ApplicationStart;
  return (
    <Content
      applicant={applicant}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.membership })}
    />
  );
}
