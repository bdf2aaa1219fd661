import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { colors, radius, spacing } from '../../theme/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText, FieldFrame, Icon, Row, Touchable } from '../ui';
import MediaSourceSheet, { getAddMediaLabel } from './MediaSourceSheet';
import { THUMBNAIL_SIZE } from './MediaThumbnail';
import UploadTile from './UploadTile';

/**
 * A form field of uploads, with a tile that adds more until there are `maxCount`.
 *
 *   <UploadGrid uploader={useUploads()} kinds={['photo', 'video']} maxCount={6} label={label} />
 */
export default function UploadGrid({ uploader, kinds = ['photo'], maxCount, label, hint, error }) {
  const sheet = useDisclosure();
  const { uploads } = uploader;
  const remainingCount = maxCount - uploads.length;
  const uploadError = uploads.find((upload) => upload.error)?.error;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={uploadError ? getErrorMessage(uploadError) : error}
    >
      <Row wrap gap="sm">
        {uploads.map((upload) => (
          <UploadTile
            key={upload.key}
            upload={upload}
            onRetry={uploader.retryUpload}
            onRemove={uploader.removeUpload}
          />
        ))}
        {remainingCount > 0 && (
          <Touchable
            aria-label={getAddMediaLabel(kinds)}
            style={[styles.addTile, uploads.length === 0 && styles.wide, error && styles.invalid]}
            onPress={sheet.onOpen}
          >
            <Icon name={getAddIcon(kinds, uploads.length)} size={26} color={colors.primary} />
            {uploads.length === 0 && (
              <AppText variant="bodyStrong" align="center" color={colors.primary}>
                {getAddMediaLabel(kinds)}
              </AppText>
            )}
          </Touchable>
        )}
      </Row>
      <MediaSourceSheet
        {...sheet}
        kinds={kinds}
        maxCount={remainingCount}
        onPick={uploader.addFiles}
      />
    </FieldFrame>
  );
}

function getAddIcon(kinds, uploadCount) {
  if (uploadCount > 0) return 'add';
  return kinds.includes('pdf') ? 'cloud-upload-outline' : 'camera-outline';
}

const styles = StyleSheet.create({
  addTile: {
    width: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
  wide: { width: '100%' },
  invalid: { borderColor: colors.error },
});
