import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Icon, ListCard, ListRow, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, spacing, tones } from '../../../theme/tokens';
import { getDisplayName } from '../../../utils/names';
import { joinDetails } from '../../../utils/text';

/** The workshops that submitted the same name, address or file. It renders nothing without one. */
export default function DuplicatesCard({ duplicates }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (duplicates.length === 0) return null;

  return (
    <ListCard>
      <Row gap="sm" style={styles.header}>
        <Icon name="alert-circle" color={colors.warning} />
        <AppText role="heading" variant="bodyStrong" color={colors.warning} style={styles.title}>
          {t('reviewer.possibleDuplicate')}
        </AppText>
      </Row>
      {duplicates.map(({ workshopId, name, status, fields }) => (
        <ListRow
          key={workshopId}
          title={getDisplayName(name)}
          subtitle={joinDetails(
            ...fields.map((field) => t(`reviewer.duplicateFields.${field}`)),
            t(`reviewer.statuses.${status}`),
          )}
          onPress={
            status === 'closed'
              ? undefined
              : () => navigation.navigate('WorkshopCase', { workshopId })
          }
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: tones.warning.background,
  },
  title: { flex: 1 },
});
