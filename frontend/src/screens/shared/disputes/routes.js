import DisputeStatementScreen from './DisputeStatementScreen';
import OpenDisputeScreen from './OpenDisputeScreen';

export const disputeRoutes = {
  OpenDispute: OpenDisputeScreen,
  DisputeStatement: DisputeStatementScreen,
};
