import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import MediaThumbnail from '../../../components/media/MediaThumbnail';
import { Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { radius } from '../../../theme/tokens';

export const MEDIA_BUBBLE_WIDTH = 192;

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** A photo's thumbnail or a video's poster, which opens the viewer. */
export default function MediaBubble({ media }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const aspectRatio = Math.min(
    Math.max(media.width / media.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );

  return (
    <Touchable
      aria-label={t(`chat.kinds.${media.kind}`)}
      onPress={() => navigation.navigate('MediaViewer', { media: [media] })}
    >
      <MediaThumbnail
        media={media}
        style={[styles.thumbnail, { height: MEDIA_BUBBLE_WIDTH / aspectRatio }]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: MEDIA_BUBBLE_WIDTH, borderRadius: radius.card },
});
