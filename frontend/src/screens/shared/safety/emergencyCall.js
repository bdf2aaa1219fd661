import { Linking } from 'react-native';
import { translateKey } from '../../../i18n';
import { showToast } from '../../../stores/toastStore';

/** Opens the dialler with 112. The system asks before it calls. */
export async function callEmergencyNumber() {
  try {
    await Linking.openURL('tel:112');
  } catch {
    showToast(translateKey('safety.callFailed'), 'error');
  }
}
