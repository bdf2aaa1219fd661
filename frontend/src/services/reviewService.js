import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').JobReviewResponse>} */
export async function getJobReview(jobId) {
  const response = await apiClient.get(`/jobs/${jobId}/review`);
  return response.data;
}

/**
 * @param {import('../api/schema').ReviewRequest} review
 * @returns {Promise<import('../api/schema').ReviewResponse>}
 */
export async function createReview(jobId, review) {
  const response = await apiClient.post(`/jobs/${jobId}/review`, review);
  return response.data;
}

export async function listWorkshopReviews(workshopId, cursor) {
  const response = await apiClient.get(`/workshops/${workshopId}/reviews`, { params: { cursor } });
  return response.data;
}
