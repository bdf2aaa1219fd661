import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { getVehicleName } from '../../utils/jobLabels';
import { formatKilometres } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/text';
import LicencePlate from '../LicencePlate';
import MediaGallery from '../media/MediaGallery';
import { AppText, Card, ListRow } from '../ui';

/** What the driver sent: vehicle, description, photos and videos. `right` replaces the plate. */
export default function JobRequestCard({ job, right, children }) {
  const { t } = useTranslation();
  const { vehicle } = job;
  return (
    <Card>
      <ListRow
        icon="car-sport"
        title={getVehicleName(vehicle)}
        subtitle={joinDetails(vehicle.year, formatKilometres(vehicle.mileageKm))}
        right={right ?? (Boolean(vehicle.plate) && <LicencePlate plate={vehicle.plate} />)}
        style={styles.vehicle}
      />
      {Boolean(job.description) && (
        <AppText>{t('common.quoted', { text: job.description })}</AppText>
      )}
      <MediaGallery media={job.media} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  vehicle: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
