import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, radius, spacing } from '../../theme/tokens';

// A short bar shows that the upload has started while the photo is still being encoded.
const MIN_VISIBLE_PERCENT = 8;

/** Covers an `UploadTile`. `progress` is from 0 to 1. */
export default function UploadProgress({ progress }) {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'flex-end',
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.backdrop,
  },
  track: { borderRadius: radius.pill, backgroundColor: colors.controlBorder, overflow: 'hidden' },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.surface },
});
