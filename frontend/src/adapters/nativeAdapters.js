import { backgroundLocation } from './backgroundLocation';
import { tokeniseCard } from './cardTokeniser';
import { deviceAdapters } from './deviceAdapters';
import { pushService } from './pushService';

export const nativeAdapters = {
  ...deviceAdapters,
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  backgroundLocation,
  pushService,
  tokeniseCard,
};
