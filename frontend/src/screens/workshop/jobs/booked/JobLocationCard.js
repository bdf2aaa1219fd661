import { StyleSheet } from 'react-native';
import { adapters } from '../../../../adapters';
import { ListCard, ListRow } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { formatKilometres } from '../../../../utils/numberFormat';
import NavigateButton from '../driving/NavigateButton';
import { buildVehicleMarker } from '../driving/vehicleMarker';

const MAP_SPAN_KM = 1.5;

export default function JobLocationCard({ job }) {
  const { t } = useTranslation();
  const marker = buildVehicleMarker(job);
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
