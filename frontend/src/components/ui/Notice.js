import { StyleSheet } from 'react-native';
import { radius, spacing, tones } from '../../theme/tokens';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

const DEFAULT_ICONS = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

/** A tinted message. `title` is its bold first sentence, and `children` go below the text. */
export default function Notice({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  children,
}) {
  const { foreground, background } = tones[tone];
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
      <Column gap="sm" flex={1}>
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          color={foreground}
          style={styles.text}
        >
          {Boolean(title) && (
            <AppText variant="bodyStrong" color={foreground} style={styles.text}>
              {message ? `${title} ` : title}
            </AppText>
          )}
          {message}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
  },
  text: { fontSize: 14, lineHeight: 20 },
});
