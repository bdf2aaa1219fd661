import { apiClient } from '../api/client';

// Longer than the server's 20 s for the authorisation, so that its verdict arrives.
const PAYMENT_TIMEOUT_MS = 30_000;

/** @returns {Promise<import('../api/schema').JobReference>} */
export async function acceptOffer(offer, cardToken) {
  const response = await apiClient.post(
    `/offers/${offer.id}/accept`,
    { cardToken, amountCents: offer.totalCents },
    { timeout: PAYMENT_TIMEOUT_MS },
  );
  return response.data;
}
