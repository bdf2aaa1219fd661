import { adapters } from '../adapters';
import { acceptOffer } from '../services/paymentService';
import { useJobMutation } from './jobHooks';

/** `mutate` takes the offer. The card comes from `getCard`, because React Query caches variables. */
export function useAcceptOffer(jobId, getCard) {
  return useJobMutation(jobId, {
    mutationFn: async (offer) => acceptOffer(offer, await adapters.tokeniseCard(getCard())),
  });
}
