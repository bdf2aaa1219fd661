import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, radius, spacing, tones } from '../../theme/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import { showErrorToast } from '../../utils/errorToasts';
import { AppText, Icon, Touchable } from '../ui';

const FILE_REJECTION_STATUSES = [413, 422];

/** Covers an `UploadTile`. A tap retries, or gives the reason if the file itself was rejected. */
export default function UploadFailure({ error, isReasonVisible, onRetry }) {
  const { t } = useTranslation();
  const isRejected = FILE_REJECTION_STATUSES.includes(error.status);
  const rejection = isReasonVisible ? getErrorMessage(error) : t('media.rejected');
  const label = isRejected ? rejection : t('media.failed');
  return (
    <Touchable
      aria-label={label}
      aria-live="polite"
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onPress={isRejected ? () => showErrorToast(error) : onRetry}
    >
      <Icon name={isRejected ? 'alert-circle' : 'refresh'} color={colors.error} />
      <AppText
        variant="captionStrong"
        color={colors.error}
        maxFontSizeMultiplier={1}
        numberOfLines={isReasonVisible ? undefined : 3}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'space-between',
    padding: spacing.sm - 2,
    borderWidth: 1,
    borderColor: colors.emergencyBorder,
    borderRadius: radius.field,
    backgroundColor: tones.error.background,
  },
  label: { fontSize: 12, lineHeight: 15 },
});
