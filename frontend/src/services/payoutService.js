import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').PagePayout>} */
export async function listPayouts(state, cursor) {
  const response = await apiClient.get('/payouts', { params: { state, cursor } });
  return response.data;
}

/** @returns {Promise<import('../api/schema').PayoutTotals>} */
export async function getPayoutTotals() {
  const response = await apiClient.get('/payouts/totals');
  return response.data;
}
