import { useJob } from '../../../../hooks/jobHooks';
import JobScreen from '../JobScreen';
import OfferForm from './OfferForm';

/** The offer form on its own. Once no offer is possible, the job explains why. */
export default function SendOfferScreen({ navigation, route }) {
  const job = useJob(route.params.jobId).data;
  if (!job?.allowedActions.includes('send_offer')) {
    return <JobScreen navigation={navigation} route={route} />;
  }
  return <OfferForm job={job} onSent={() => navigation.goBack()} />;
}
