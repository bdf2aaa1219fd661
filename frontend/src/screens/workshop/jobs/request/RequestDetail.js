import ClosedRequest from './ClosedRequest';
import OfferForm from './OfferForm';
import SentOffer from './SentOffer';

/** A job that this workshop has not won, or not yet. */
export default function RequestDetail({ job, onRefresh }) {
  if (!job.allowedActions.includes('send_offer')) {
    return <ClosedRequest job={job} onRefresh={onRefresh} />;
  }
  const openOffer = job.offers.find(({ status }) => status === 'open');
  if (openOffer) return <SentOffer job={job} offer={openOffer} onRefresh={onRefresh} />;
  return <OfferForm job={job} />;
}
