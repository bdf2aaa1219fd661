import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, radius, sizes, spacing } from '../../theme/tokens';
import { Icon, Touchable } from '../ui';
import MediaThumbnail, { THUMBNAIL_SIZE } from './MediaThumbnail';
import UploadFailure from './UploadFailure';
import UploadProgress from './UploadProgress';

const MIN_SIZE_FOR_REASON = 140;

/** One of the `uploads` of `useUploads`. `onRetry` and `onRemove` get its key. */
export default function UploadTile({ upload, size = THUMBNAIL_SIZE, onRetry, onRemove }) {
  const { t } = useTranslation();
  const localSource = upload.kind === 'photo' ? { uri: upload.uri } : undefined;
  return (
    <View style={{ width: size, height: size }}>
      <MediaThumbnail media={upload.media} kind={upload.kind} source={localSource} size={size} />
      {upload.status === 'uploading' && <UploadProgress progress={upload.progress} />}
      {upload.status === 'failed' && (
        <UploadFailure
          error={upload.error}
          isReasonVisible={size >= MIN_SIZE_FOR_REASON}
          onRetry={() => onRetry(upload.key)}
        />
      )}
      {onRemove && (
        <Touchable
          aria-label={t('media.remove', { fileName: upload.fileName })}
          style={styles.removeButton}
          onPress={() => onRemove(upload.key)}
        >
          <View style={styles.removeDisc}>
            <Icon name="close" size={16} color={colors.textInverse} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeDisc: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
