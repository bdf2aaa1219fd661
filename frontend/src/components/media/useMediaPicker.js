import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { translateKey } from '../../i18n';
import { showToast } from '../../stores/toastStore';

/**
 * Opens the picker of a source. The sheet hides while `isPicking`. iOS ignores a picker that is
 * presented while a modal is disappearing, so there it opens from `handleSheetDismiss`.
 */
export function useMediaPicker({ maxCount, onPick, onClose }) {
  const [activeSource, setActiveSource] = useState(null);
  const [deniedPermission, setDeniedPermission] = useState(null);

  async function openPicker(source) {
    try {
      const files = await source.pickFiles();
      if (files.length > 0) onPick(files.slice(0, maxCount));
    } catch {
      showToast(translateKey('media.pickerFailed'), 'error');
    }
    onClose();
    setActiveSource(null);
  }

  async function selectSource(source) {
    const permission = source.usesCamera ? await requestCameraPermissionsAsync() : null;
    if (permission && !permission.granted) {
      setDeniedPermission(permission);
      return;
    }
    setDeniedPermission(null);
    setActiveSource(source);
    if (Platform.OS !== 'ios') await openPicker(source);
  }

  async function handleSheetDismiss() {
    if (Platform.OS === 'ios' && activeSource) await openPicker(activeSource);
  }

  return {
    isPicking: activeSource !== null,
    deniedPermission,
    clearDeniedPermission: () => setDeniedPermission(null),
    selectSource,
    handleSheetDismiss,
  };
}
