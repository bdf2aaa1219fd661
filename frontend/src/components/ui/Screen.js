import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { colors, spacing } from '../../theme/tokens';
import { useBottomInset } from './bottomInset';
import OfflineBanner from './OfflineBanner';
import ScreenFooter from './ScreenFooter';
import ScreenHeader from './ScreenHeader';
import TabBarFade from './TabBarFade';
import { useRefreshControl } from './useRefreshControl';

/**
 * Header, offline banner, scrolling content and footer, clear of safe areas and the keyboard.
 * `header` replaces the default header. A list needs `isScrollable={false}`.
 *
 *   <Screen title={title} footer={<Button … />} onRefresh={query.refetch}>{cards}</Screen>
 */
export default function Screen({
  title,
  subtitle,
  headerRight,
  header = <ScreenHeader title={title} subtitle={subtitle} right={headerRight} />,
  footer,
  isScrollable = true,
  hasOfflineBanner = true,
  scrollRef,
  onRefresh,
  children,
}) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? 0 : bottomInset);

  return (
    <View style={styles.screen}>
      {header}
      {hasOfflineBanner && <OfflineBanner />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : (
        <TabBarFade />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
