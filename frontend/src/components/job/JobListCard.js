import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { getCategoryIcon, getJobTitle } from '../../utils/jobLabels';
import { getDisplayName } from '../../utils/names';
import { formatCents } from '../../utils/numberFormat';
import { AppText, Card, Column, IconTile, Row } from '../ui';

/** A job in a list. `totalCents` and `workshop` may be null, and `children` are its badges. */
export default function JobListCard({ job, totalCents, details, workshop, onPress, children }) {
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile
          icon={getCategoryIcon(job.category)}
          tone={job.type === 'emergency' ? 'error' : 'primary'}
        />
        <Column gap="xxs" flex={1}>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="heading" style={styles.title}>
              {getJobTitle(job)}
            </AppText>
            {totalCents !== null && <AppText variant="heading">{formatCents(totalCents)}</AppText>}
          </Row>
          {workshop && (
            <AppText variant="caption" numberOfLines={1}>
              {getDisplayName(workshop.name)}
            </AppText>
          )}
          <AppText variant="caption" isMuted>
            {details}
          </AppText>
          <Row wrap gap="xs" style={styles.badges}>
            {children}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  badges: { marginTop: spacing.sm },
});
