import CompleteJobScreen from './booked/CompleteJobScreen';
import JobScreen from './JobScreen';
import SendOfferScreen from './request/SendOfferScreen';

export const workshopJobRoutes = {
  Job: JobScreen,
  SendOffer: SendOfferScreen,
  CompleteJob: CompleteJobScreen,
};
