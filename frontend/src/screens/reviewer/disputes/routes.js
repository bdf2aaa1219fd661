import DisputeCaseScreen from './DisputeCaseScreen';
import DisputeEvidenceScreen from './DisputeEvidenceScreen';

export const disputeReviewRoutes = {
  DisputeCase: DisputeCaseScreen,
  DisputeEvidence: DisputeEvidenceScreen,
};
