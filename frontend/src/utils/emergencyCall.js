import { callPhoneNumber } from './externalApps';

export const EMERGENCY_NUMBER = '112';

export function callEmergencyNumber() {
  return callPhoneNumber(EMERGENCY_NUMBER);
}
