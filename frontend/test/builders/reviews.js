import { buildTimestamp } from './jobs';

export function buildReview(overrides) {
  return {
    id: 'review-1',
    stars: 4,
    text: 'There in twelve minutes.',
    jobType: 'emergency',
    category: 'battery',
    createdAt: buildTimestamp(),
    ...overrides,
  };
}
