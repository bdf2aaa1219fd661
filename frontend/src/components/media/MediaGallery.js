import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { Row, Touchable } from '../ui';
import MediaThumbnail from './MediaThumbnail';

/** Thumbnails that open the viewer. It renders nothing without `media`. */
export default function MediaGallery({ media, title, size }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (media.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {media.map((item, index) => (
        <Touchable
          key={item.id}
          aria-label={t(`media.open.${item.kind}`, { number: index + 1 })}
          onPress={() => navigation.navigate('MediaViewer', { media, index, title })}
        >
          <MediaThumbnail media={item} size={size} />
        </Touchable>
      ))}
    </Row>
  );
}
