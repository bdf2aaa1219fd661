import { StyleSheet } from 'react-native';
import { AppText, IconButton, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, opacity, spacing } from '../../../theme/tokens';

/** The position in the viewer, between buttons that do what a swipe does. */
export default function SlideControls({ index, slideCount, isDocument, onSelect }) {
  const { t } = useTranslation();
  const position = { number: index + 1, total: slideCount };

  function renderButton(icon, label, targetIndex) {
    const isDisabled = targetIndex < 0 || targetIndex >= slideCount;
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={isDisabled}
        style={isDisabled && styles.disabled}
        onPress={() => onSelect(targetIndex)}
      />
    );
  }

  return (
    <Row justify="space-between" style={styles.controls}>
      {renderButton('chevron-back', t('media.previous'), index - 1)}
      <AppText aria-live="polite" variant="bodyStrong" color={colors.textInverse}>
        {isDocument ? t('media.pagePosition', position) : t('media.position', position)}
      </AppText>
      {renderButton('chevron-forward', t('media.next'), index + 1)}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { padding: spacing.lg },
  disabled: { opacity: opacity.disabled },
});
