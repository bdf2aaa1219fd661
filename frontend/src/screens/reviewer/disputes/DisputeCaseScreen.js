import { PlaceholderScreen } from '../../../components/ui';
import { useDispute } from '../../../hooks/disputeHooks';
import { useJob } from '../../../hooks/jobHooks';
import { useTranslation } from '../../../i18n';
import DisputeCase from './DisputeCase';

export default function DisputeCaseScreen({ route }) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const jobQuery = useJob(jobId);
  const disputeQuery = useDispute(jobId);
  const queries = [jobQuery, disputeQuery];
  const emptyQuery = queries.find((query) => !query.data);

  if (emptyQuery) return <PlaceholderScreen title={t('disputeCase.title')} query={emptyQuery} />;
  return (
    <DisputeCase
      key={jobId}
      job={jobQuery.data}
      dispute={disputeQuery.data}
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
    />
  );
}
