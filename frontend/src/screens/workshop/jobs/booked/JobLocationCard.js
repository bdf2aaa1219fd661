import { StyleSheet } from 'react-native';
import { adapters } from '../../../../adapters';
import IconMarker from '../../../../components/map/IconMarker';
import { ListCard, ListRow } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { getVehicleName } from '../../../../utils/jobLabels';
import { formatKilometres } from '../../../../utils/numberFormat';
import NavigateButton from '../driving/NavigateButton';

const MAP_SPAN_KM = 1.5;
const MARKER_ELEMENT = <IconMarker icon="car-sport" tone="emergency" hasHalo />;

export default function JobLocationCard({ job }) {
  const { t } = useTranslation();
  const { id, lat, lng, vehicle } = job;
  const marker = { id, lat, lng, label: getVehicleName(vehicle), element: MARKER_ELEMENT };
  return (
    <ListCard>
      <adapters.MapView
        centre={marker}
        spanKm={MAP_SPAN_KM}
        markers={[marker]}
        style={styles.map}
      />
      <ListRow
        title={t('workshopJobs.request.distance', { distance: formatKilometres(job.distanceKm) })}
        subtitle={job.isPositionApproximate && t('workshopJobs.drive.approximate')}
        right={<NavigateButton job={job} isCompact />}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ map: { height: 150 } });
