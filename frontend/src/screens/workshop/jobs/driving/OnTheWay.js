import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ChatButton from '../../../../components/chat/ChatButton';
import TrackingMap from '../../../../components/job/TrackingMap';
import LicencePlate from '../../../../components/LicencePlate';
import {
  AppText,
  BackButton,
  Badge,
  IconButton,
  ListRow,
  MapScreen,
  Row,
} from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { radius, sizes } from '../../../../theme/tokens';
import { formatDeadline } from '../../../../utils/dateLabels';
import { getVehicleName } from '../../../../utils/jobLabels';
import { formatCents } from '../../../../utils/numberFormat';
import ArrivedButton from './ArrivedButton';
import NavigateButton from './NavigateButton';
import RemainingDistance from './RemainingDistance';
import SharingNotice from './SharingNotice';
import SharingPill from './SharingPill';

/** The assigned mechanic's screen between "Start driving" and "Arrived". */
export default function OnTheWay({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = formatCents(job.payment.amountCents);
  const controls = (
    <>
      <BackButton isFloating />
      <SharingPill jobId={job.id} />
    </>
  );

  return (
    <MapScreen
      map={<TrackingMap job={job} mechanicIcon="navigate" />}
      controls={controls}
      footer={<ArrivedButton jobId={job.id} />}
    >
      <Row wrap gap="sm" justify="space-between">
        <View style={styles.progress}>
          <RemainingDistance jobId={job.id} />
          <AppText isMuted>
            {t('workshopJobs.drive.promised', { time: formatDeadline(job.appointmentAt) })}
          </AppText>
        </View>
        <Badge tone="success" icon="lock-closed" label={t('workshopJobs.drive.held', { amount })} />
      </Row>
      <SharingNotice jobId={job.id} />
      <ListRow
        icon="car-sport"
        title={getVehicleName(job.vehicle)}
        subtitle={job.driverName}
        right={<LicencePlate plate={job.vehicle.plate} />}
        style={styles.vehicle}
      />
      {Boolean(job.description) && (
        <AppText numberOfLines={2}>{t('common.quoted', { text: job.description })}</AppText>
      )}
      {job.isPositionApproximate && (
        <Badge tone="warning" icon="warning" label={t('workshopJobs.drive.approximate')} />
      )}
      <Row wrap gap="sm">
        <NavigateButton job={job} flex={1} />
        <ChatButton jobId={job.id} workshopId={job.workshop.id} variant="secondary" flex={1} />
        <IconButton
          icon="ellipsis-horizontal"
          tone="primary"
          label={t('workshopJobs.drive.details')}
          style={styles.details}
          onPress={() => navigation.push('Job', { jobId: job.id, isDetailView: true })}
        />
      </Row>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  progress: { flexShrink: 1 },
  vehicle: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  details: { width: sizes.button, height: sizes.button, borderRadius: radius.button },
});
