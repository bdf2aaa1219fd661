import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, ListRow, Row } from '../../../components/ui';
import { getLocale, useTranslation } from '../../../i18n';
import { useCurrentUser } from '../../../stores/loginStore';
import { radius, sizes, tones } from '../../../theme/tokens';
import {
  countDaysUntil,
  formatDay,
  formatTime,
  formatWithPattern,
} from '../../../utils/dateFormat';
import { getJobTitle, getVehicleName } from '../../../utils/jobLabels';
import { getColleagueName } from '../../../utils/names';
import { formatCents } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';

export default function AppointmentRow({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colleagueName = getColleagueName(job, useCurrentUser());
  const date = job.appointmentAt;
  const day = countDaysUntil(date) <= 1 ? formatDay(date) : formatWithPattern(date, 'ddd');
  const status = job.status !== 'booked' && t(`jobStatuses.${job.status}`);

  const dateTile = (
    <View style={styles.dateTile}>
      <AppText variant="label" isMuted maxFontSizeMultiplier={1} style={styles.month}>
        {formatWithPattern(date, 'MMM').replace('.', '').toLocaleUpperCase(getLocale())}
      </AppText>
      <AppText variant="button" maxFontSizeMultiplier={1} style={styles.day}>
        {formatWithPattern(date, 'D')}
      </AppText>
    </View>
  );

  return (
    <ListRow
      left={dateTile}
      title={joinDetails(getJobTitle(job), status)}
      subtitle={joinDetails(
        `${day} ${formatTime(date)}`,
        getVehicleName(job.vehicle),
        colleagueName,
      )}
      right={
        <Row gap="sm">
          <CountBadge count={job.unreadMessageCount} />
          <AppText variant="bodyStrong">{formatCents(job.totalCents)}</AppText>
        </Row>
      }
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
    />
  );
}

const styles = StyleSheet.create({
  dateTile: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: tones.neutral.background,
  },
  month: { fontSize: 10, lineHeight: 13, letterSpacing: 0 },
  day: { lineHeight: 18 },
});
