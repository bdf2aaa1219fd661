import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { Chip, Row } from '../ui';

/** One scrolling line of `options`, each `{ value, label }`, at the top of a padded list. */
export default function FilterChips({ options, value, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label={t('reviewer.filter')} gap="sm" style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
});
