import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { formatDayAndTime } from '../../utils/dateFormat';
import { getDisplayName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { AppText, Column, IconTile, Row } from '../ui';

const ACTION_TILES = {
  certificate_verified: { icon: 'document-text', tone: 'success' },
  certificate_rejected: { icon: 'document-text', tone: 'error' },
  certificate_reopened: { icon: 'arrow-undo', tone: 'neutral' },
  application_approved: { icon: 'shield-checkmark', tone: 'success' },
  application_rejected: { icon: 'close-circle', tone: 'error' },
  workshop_suspended: { icon: 'ban', tone: 'error' },
  workshop_reinstated: { icon: 'refresh', tone: 'success' },
  mechanic_suspended: { icon: 'ban', tone: 'error' },
};

/** A `ListCard` row that says who decided what, when and why. */
export default function DecisionRow({ decision }) {
  const { t } = useTranslation();
  const { action, applicationKind, certificateKind, reasonCode, reason } = decision;
  const subject = joinDetails(
    certificateKind && t(`certificateKinds.${certificateKind}`),
    action.startsWith('application_') && t(`reviewer.applicationTitles.${applicationKind}`),
    getDisplayName(decision.mechanicName),
    reasonCode && reasonCode !== 'other' && t(`rejectionReasons.${reasonCode}`),
  );
  const author = getDisplayName(decision.reviewerName) ?? t('reviewer.automatic');

  return (
    <Row align="flex-start" style={styles.row}>
      <IconTile {...ACTION_TILES[action]} size={34} />
      <Column gap="xxs" flex={1}>
        <AppText variant="bodyStrong">{t(`reviewer.decisions.${action}`)}</AppText>
        {subject !== '' && <AppText variant="caption">{subject}</AppText>}
        {reason !== '' && (
          <AppText variant="caption">{t('common.quoted', { text: reason })}</AppText>
        )}
        <AppText variant="caption" isMuted>
          {joinDetails(author, formatDayAndTime(decision.createdAt))}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
