import { StyleSheet } from 'react-native';
import { AppText, Icon, Row } from '../../../../components/ui';
import { useSharingStatus } from '../../../../hooks/positionSharingHooks';
import { useTranslation } from '../../../../i18n';
import { colors, radius, shadows, sizes, spacing } from '../../../../theme/tokens';

const APPEARANCES = {
  active: { icon: 'radio', color: colors.success, labelKey: 'workshopJobs.sharing.active' },
  starting: { icon: 'locate', color: colors.textMuted, labelKey: 'workshopJobs.sharing.starting' },
};
const INACTIVE = {
  icon: 'eye-off',
  color: colors.error,
  labelKey: 'workshopJobs.sharing.inactive',
};

export default function SharingPill({ jobId }) {
  const { t } = useTranslation();
  const status = useSharingStatus(jobId);
  const { icon, color, labelKey } = APPEARANCES[status] ?? INACTIVE;
  return (
    <Row role="status" aria-live="polite" gap="sm" style={styles.pill}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {t(labelKey)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
