import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, spacing } from '../../../theme/tokens';
import ImageSlide from './ImageSlide';
import SlideControls from './SlideControls';
import VideoSlide from './VideoSlide';

/** Returns one slide for each photo, video and PDF page. */
function buildSlides(media) {
  return media.flatMap((item) =>
    (item.kind === 'pdf' ? item.pageUrls : [item.url]).map((url) => ({ url, media: item })),
  );
}

/** Shows `media` full-screen, starting with the item at `index`. */
export default function MediaViewerScreen({ navigation, route }) {
  const { media, index = 0, title } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const listRef = useRef(null);
  const slides = buildSlides(media);
  const initialSlideIndex = buildSlides(media.slice(0, index)).length;
  const [activeIndex, setActiveIndex] = useState(initialSlideIndex);
  const [viewport, setViewport] = useState(null);
  const activeMedia = slides[activeIndex].media;
  const heading =
    title ??
    (activeMedia.kind === 'pdf' ? activeMedia.fileName : t(`media.kinds.${activeMedia.kind}`));

  function selectSlide(slideIndex) {
    setActiveIndex(slideIndex);
    listRef.current.scrollToIndex({ index: slideIndex, animated: false });
  }

  function trackScroll({ nativeEvent }) {
    const slideIndex = Math.round(nativeEvent.contentOffset.x / viewport.width);
    if (slides[slideIndex]) setActiveIndex(slideIndex);
  }

  function measureViewport({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    setViewport({ width, height });
  }

  function renderSlide({ item: slide, index: slideIndex }) {
    const Slide = slide.media.kind === 'video' ? VideoSlide : ImageSlide;
    return (
      <View style={viewport}>
        <Slide
          {...slide}
          label={heading}
          viewport={viewport}
          isActive={isFocused && slideIndex === activeIndex}
        />
      </View>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.header}>
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
        <AppText
          role="heading"
          variant="heading"
          color={colors.textInverse}
          numberOfLines={2}
          style={styles.fill}
        >
          {heading}
        </AppText>
      </Row>
      <View testID="viewport" style={styles.fill} onLayout={measureViewport}>
        {viewport && (
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            data={slides}
            keyExtractor={(slide) => slide.url}
            renderItem={renderSlide}
            getItemLayout={(_data, slideIndex) => ({
              index: slideIndex,
              length: viewport.width,
              offset: viewport.width * slideIndex,
            })}
            initialScrollIndex={initialSlideIndex}
            initialNumToRender={1}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            onScroll={trackScroll}
          />
        )}
      </View>
      {slides.length > 1 && (
        <SlideControls
          index={activeIndex}
          slideCount={slides.length}
          isDocument={media.length === 1}
          onSelect={selectSlide}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fill: { flex: 1 },
});
