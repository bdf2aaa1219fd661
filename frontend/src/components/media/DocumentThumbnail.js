import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../../theme/tokens';
import MediaThumbnail from './MediaThumbnail';

const PAGE_ASPECT_RATIO = 0.75;

/** A PDF or a photographed document in the shape of a page. By default it fits a `ListRow`. */
export default function DocumentThumbnail({ media, height = sizes.touchTarget }) {
  const width = Math.round(height * PAGE_ASPECT_RATIO);
  // Aligns the row's text with that of rows that have an icon tile.
  const marginHorizontal = Math.max(0, (sizes.touchTarget - width) / 2);

  return (
    <MediaThumbnail media={media} style={[styles.page, { width, height, marginHorizontal }]} />
  );
}

const styles = StyleSheet.create({
  page: { borderWidth: 1, borderColor: colors.track, borderRadius: radius.small },
});
