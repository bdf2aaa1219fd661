import { StyleSheet } from 'react-native';
import { AppText, Icon, Row } from '../../../../components/ui';
import { useLatestPing } from '../../../../hooks/trackingHooks';
import { useServerTimeMs } from '../../../../hooks/useServerTimeMs';
import { useTranslation } from '../../../../i18n';
import { colors, radius, shadows, sizes, spacing, tones } from '../../../../theme/tokens';
import { MINUTE_MS } from '../../../../utils/dateFormat';
import { formatMinutes } from '../../../../utils/numberFormat';

const STALE_PING_AGE_MS = 60_000;

function describePing(ping, nowMs, t) {
  if (!ping) return { icon: 'radio-outline', color: colors.textMuted, text: t('tracking.waiting') };
  const ageMs = nowMs - Date.parse(ping.at);
  if (ageMs < STALE_PING_AGE_MS) {
    return { icon: 'ellipse', iconSize: 9, color: colors.success, text: t('tracking.live') };
  }
  return {
    icon: 'time',
    color: colors.warning,
    style: styles.stale,
    text: t('tracking.stale', { duration: formatMinutes(Math.floor(ageMs / MINUTE_MS)) }),
  };
}

/** A pill over the map that says how current the mechanic's position is. */
export default function PingStatus({ jobId }) {
  const { t } = useTranslation();
  const ping = useLatestPing(jobId).data;
  const { icon, iconSize = 18, color, style, text } = describePing(ping, useServerTimeMs(), t);

  return (
    <Row role="status" aria-live="polite" gap="sm" style={[styles.pill, style]}>
      <Icon name={icon} size={iconSize} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.tabBar,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  stale: { backgroundColor: tones.warning.background },
  text: { flexShrink: 1 },
});
