import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** Confirms an action briefly. `tone` is "success" or "error". */
export function showToast(message, tone = 'success') {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
