import { Linking, Platform } from 'react-native';
import { translateKey } from '../i18n';
import { showToast } from '../stores/toastStore';

async function openExternalUrl(url, failureMessage) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(failureMessage, 'error');
  }
}

/** Opens the phone's own maps app with the position as its destination. */
export function openMapsApp({ lat, lng }) {
  const url = Platform.select({
    ios: `maps://?daddr=${lat},${lng}&dirflg=d`,
    default: `geo:${lat},${lng}?q=${lat},${lng}`,
  });
  return openExternalUrl(url, translateKey('externalApps.mapsUnavailable'));
}

export function callPhoneNumber(number) {
  // The trunk prefix in "+49 (0)30 …" must not be dialled after the country code.
  const digits = number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return openExternalUrl(`tel:${digits}`, translateKey('externalApps.callUnavailable', { number }));
}
