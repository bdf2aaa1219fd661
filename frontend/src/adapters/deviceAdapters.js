import DatePicker from './DatePicker';
import { location } from './location';
import MapView from './MapView';
import { subscribeToNetwork } from './network';
import { shareLink } from './share';
import { openSocket } from './socket';
import { tokenStorage } from './tokenStorage';
import { createUploadPart } from './uploadPart';

/** The adapters that need no custom native build and no vendor account. */
export const deviceAdapters = {
  DatePicker,
  MapView,
  createUploadPart,
  location,
  openSocket,
  shareLink,
  subscribeToNetwork,
  tokenStorage,
};
