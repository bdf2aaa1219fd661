import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui';
import { colors, radius, spacing } from '../../../theme/tokens';

export default function TextBubble({ text, isOwn, isQueued }) {
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other, isQueued && styles.queued]}>
      <AppText selectable color={isOwn ? colors.textInverse : colors.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  own: {
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  other: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  queued: { opacity: 0.85 },
});
