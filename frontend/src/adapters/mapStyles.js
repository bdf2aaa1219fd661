import { colors } from '../theme/tokens';

// Apple Maps truncates the duration to whole seconds.
export const MARKER_DURATION_MS = 2_000;
export const CAMERA_DURATION_MS = 500;

export const NO_INSETS = { top: 0, bottom: 0 };

export const LINE_STYLE = { color: colors.primary, width: 4, dashPattern: [1, 10] };

export function getCircleColors(tone) {
  return tone === 'emergency'
    ? { strokeColor: colors.emergencyBorder, fillColor: colors.emergencyHalo }
    : { strokeColor: colors.accent, fillColor: colors.accentHalo };
}
