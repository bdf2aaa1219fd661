import JobScreen from './JobScreen';
import PaymentHoldScreen from './payment/PaymentHoldScreen';
import LiveTrackingScreen from './tracking/LiveTrackingScreen';

export const bookingRoutes = {
  Job: JobScreen,
  PaymentHold: PaymentHoldScreen,
  LiveTracking: LiveTrackingScreen,
};
