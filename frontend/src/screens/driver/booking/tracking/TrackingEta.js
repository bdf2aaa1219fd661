import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../../components/ui';
import { useLatestPing } from '../../../../hooks/trackingHooks';
import { useTranslation } from '../../../../i18n';
import { formatTime, MINUTE_MS } from '../../../../utils/dateFormat';
import { formatKilometres, formatMinutes } from '../../../../utils/numberFormat';
import { joinDetails } from '../../../../utils/text';
import { getMechanicFirstName } from '../mechanicName';

function describeApproach(job, ping, t) {
  const name = getMechanicFirstName(job);
  if (job.status === 'in_progress') {
    return {
      title: t('tracking.arrivedTitle'),
      subtitle: t('tracking.hasArrived', { name }),
      time: job.timeline.at(-1).at,
      timeLabel: t('tracking.arrival'),
    };
  }
  const subtitle = t('tracking.onTheWay', { name });
  const agreedArrival = { subtitle, time: job.appointmentAt, timeLabel: t('tracking.promised') };
  if (!ping) return { ...agreedArrival, title: t('tracking.departedTitle') };

  const distance = formatKilometres(ping.distanceKm);
  // A service job has a slot instead of an offered ETA.
  if (ping.etaMin === null) return { ...agreedArrival, title: t('tracking.away', { distance }) };
  return {
    title: t('tracking.eta', { duration: formatMinutes(ping.etaMin) }),
    subtitle: joinDetails(subtitle, distance),
    time: Date.parse(ping.at) + ping.etaMin * MINUTE_MS,
    timeLabel: t('tracking.arrival'),
  };
}

export default function TrackingEta({ job }) {
  const { t } = useTranslation();
  const { title, subtitle, time, timeLabel } = describeApproach(job, useLatestPing(job.id).data, t);

  return (
    <View accessible>
      <Row align="baseline">
        <AppText role="heading" variant="display" style={styles.grow}>
          {title}
        </AppText>
        <AppText variant="title">{formatTime(time)}</AppText>
      </Row>
      <Row align="baseline">
        <AppText isMuted style={styles.grow}>
          {subtitle}
        </AppText>
        <AppText variant="caption" isMuted>
          {timeLabel}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
