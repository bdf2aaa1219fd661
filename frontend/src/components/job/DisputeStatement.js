import { StyleSheet } from 'react-native';
import { getLocale, useTranslation } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { AppText, Column } from '../ui';

/** A `ListCard` row with what one side wrote. `text` is null while they have written nothing. */
export default function DisputeStatement({ label, text }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.row}>
      <AppText variant="label" isMuted>
        {label.toLocaleUpperCase(getLocale())}
      </AppText>
      <AppText isMuted={!text}>{text || t('disputes.noStatement')}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
