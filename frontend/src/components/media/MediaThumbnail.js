import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme/tokens';
import { getThumbnailSource } from '../../utils/mediaSources';
import { Icon } from '../ui';

// Four fit in a row on a screen that is 390 points wide.
export const THUMBNAIL_SIZE = 83;

const PLACEHOLDER_ICONS = { photo: 'image', pdf: 'document-text' };

/**
 * A decorative preview of `media`, sized by `size` or `style`. A file that is not uploaded yet
 * has a `kind` and a local `source` instead.
 */
export default function MediaThumbnail({
  media,
  kind = media.kind,
  source = media && getThumbnailSource(media),
  style,
  size = style ? undefined : THUMBNAIL_SIZE,
}) {
  const shape = size && {
    width: size,
    height: size,
    borderRadius: Math.min(size / 4, radius.field),
  };
  return (
    <View aria-hidden style={[styles.frame, kind === 'pdf' && styles.page, shape, style]}>
      {kind !== 'video' && (
        <Icon name={PLACEHOLDER_ICONS[kind]} size={24} color={colors.controlBorder} />
      )}
      {source && (
        <Image
          accessibilityLabel=""
          source={source}
          contentPosition={kind === 'pdf' ? 'top' : 'center'}
          style={StyleSheet.absoluteFill}
        />
      )}
      {kind === 'video' && (
        <View style={styles.playDisc}>
          <Icon name="play" size={18} style={styles.playIcon} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  page: { borderWidth: 1, borderColor: colors.track, borderRadius: radius.small },
  playDisc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  playIcon: { marginLeft: 2 },
});
