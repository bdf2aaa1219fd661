import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme/tokens';
import AppText from './AppText';
import BackButton from './BackButton';
import { useWrappingStyle } from './fontScale';
import Row from './Row';

const MIN_TITLE_WIDTH = 130;

/** The white bar of a `Screen`. `children` replace the title and subtitle. */
export default function ScreenHeader({ title, subtitle, left = <BackButton />, right, children }) {
  const insets = useSafeAreaInsets();
  const titleStyle = useWrappingStyle(MIN_TITLE_WIDTH);
  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      {left}
      <Row wrap gap="xs" style={styles.content}>
        <View style={[titleStyle, styles.texts]}>
          {children ?? (
            <AppText role="heading" variant="title" numberOfLines={2}>
              {title}
            </AppText>
          )}
          {Boolean(subtitle) && (
            <AppText variant="caption" isMuted numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {right}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, columnGap: spacing.sm },
  texts: { minHeight: 46, justifyContent: 'center' },
});
