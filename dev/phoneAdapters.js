import { backgroundLocation } from '@pannio/frontend/src/adapters/backgroundLocation';
import { deviceAdapters } from '@pannio/frontend/src/adapters/deviceAdapters';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { buildApiUrl } from './adapters/apiUrl';
import { backgroundLocation as foregroundOnlyLocation } from './adapters/backgroundLocation';
import { tokeniseCard } from './adapters/cardTokeniser';
import { applyPositionOverride } from './adapters/positionOverride';
import { pushService } from './adapters/pushService';

export const devAdapters = {
  ...deviceAdapters,
  apiUrl: buildApiUrl(Constants.expoConfig.hostUri.split(':')[0]),
  backgroundLocation: isRunningInExpoGo() ? foregroundOnlyLocation : backgroundLocation,
  location: applyPositionOverride(deviceAdapters.location),
  pushService,
  tokeniseCard,
};
