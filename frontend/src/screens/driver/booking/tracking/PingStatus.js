import { StyleSheet } from 'react-native';
import MapPill from '../../../../components/map/MapPill';
import { useLatestPing } from '../../../../hooks/trackingHooks';
import { useServerTimeMs } from '../../../../hooks/useServerTimeMs';
import { useTranslation } from '../../../../i18n';
import { useIsOffline } from '../../../../stores/connectionStore';
import { colors, tones } from '../../../../theme/tokens';
import { MINUTE_MS } from '../../../../utils/dateFormat';
import { formatMinutes } from '../../../../utils/numberFormat';

const STALE_PING_AGE_MS = 60_000;

function describePing({ ping, nowMs, isOffline }, t) {
  if (!ping) {
    return { icon: 'radio-outline', color: colors.textMuted, label: t('tracking.waiting') };
  }
  const ageMs = nowMs - Date.parse(ping.at);
  if (ageMs < STALE_PING_AGE_MS) {
    if (isOffline) return { icon: 'pause', color: colors.textMuted, label: t('tracking.paused') };
    return { icon: 'ellipse', iconSize: 9, color: colors.success, label: t('tracking.live') };
  }
  return {
    icon: 'time',
    color: colors.warning,
    style: styles.stale,
    label: t('tracking.stale', { duration: formatMinutes(Math.floor(ageMs / MINUTE_MS)) }),
  };
}

/** A pill over the map that says how current the mechanic's position is. */
export default function PingStatus({ jobId }) {
  const { t } = useTranslation();
  const ping = useLatestPing(jobId).data;
  const nowMs = useServerTimeMs();
  const isOffline = useIsOffline();
  return <MapPill {...describePing({ ping, nowMs, isOffline }, t)} />;
}

const styles = StyleSheet.create({ stale: { backgroundColor: tones.warning.background } });
