import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import { useWrappingStyle } from './fontScale';
import Icon from './Icon';
import IconTile from './IconTile';
import Row from './Row';
import Touchable from './Touchable';

const MIN_TEXT_WIDTH = 124;

/**
 * A row of a `ListCard`. `left` replaces the icon tile. `right` replaces the chevron, and moves
 * below the text when the row is too narrow for both.
 *
 *   <ListRow icon="water" title={title} subtitle={date} onPress={openRecord} />
 */
export default function ListRow({
  icon,
  tone,
  left,
  title,
  subtitle,
  right,
  style,
  ...containerProps
}) {
  const textStyle = useWrappingStyle(MIN_TEXT_WIDTH);
  const Container = containerProps.onPress ? Touchable : View;
  const hasChevron = containerProps.onPress && !right && !containerProps.role;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <Row wrap gap="xs" style={styles.content}>
        <View style={textStyle}>
          <AppText variant="bodyStrong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" isMuted>
              {subtitle}
            </AppText>
          )}
        </View>
        {right}
      </Row>
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, columnGap: spacing.sm },
});
