import { buildApiUrl } from './adapters/apiUrl';
import { backgroundLocation } from './adapters/backgroundLocation';
import * as browserApis from './adapters/browserApis';
import { tokeniseCard } from './adapters/cardTokeniser';
import DatePicker from './adapters/DatePicker';
import { location } from './adapters/location';
import MapView from './adapters/MapView';
import { pushService } from './adapters/pushService';

export const devAdapters = {
  ...browserApis,
  apiUrl: buildApiUrl(window.location.hostname),
  DatePicker,
  MapView,
  backgroundLocation,
  location,
  pushService,
  tokeniseCard,
};
