import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Badge, IconTile, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, radius, spacing, tones } from '../../../theme/tokens';
import { buildImageSource } from '../../../utils/mediaSources';

/** The top of a document's first page, in full resolution. It opens the viewer. */
export default function DocumentPreview({ media, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pageCount = media.pageUrls.length;
  return (
    <Touchable
      aria-label={t('reviewer.openDocument')}
      style={styles.frame}
      onPress={() => navigation.navigate('MediaViewer', { media: [media], title })}
    >
      <View style={styles.page}>
        <Image
          accessibilityLabel=""
          source={buildImageSource(media.pageUrls[0] ?? media.url)}
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      </View>
      {pageCount > 1 && (
        <Badge label={t('reviewer.pageCount', { count: pageCount })} style={styles.pageCount} />
      )}
      <View style={styles.expandIcon}>
        <IconTile icon="expand" tone="brand" size={40} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 11 / 6,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: tones.neutral.background,
    overflow: 'hidden',
  },
  page: {
    flex: 1,
    borderTopLeftRadius: radius.small,
    borderTopRightRadius: radius.small,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  // At the top it covers the letterhead, and none of the details that the reviewer compares.
  pageCount: { position: 'absolute', top: spacing.lg, right: spacing.xl },
  expandIcon: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
