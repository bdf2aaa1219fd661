import { StyleSheet } from 'react-native';
import { adapters } from '../../../../adapters';
import IconMarker from '../../../../components/map/IconMarker';
import { ListCard } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';

/** A map card with the workshop's marker at `position`. `children` go below the map. */
export default function WorkshopMapCard({ position: { lat, lng }, children, ...mapProps }) {
  const { t } = useTranslation();
  const element = <IconMarker icon="construct" />;
  return (
    <ListCard>
      <adapters.MapView
        centre={{ lat, lng }}
        markers={[{ id: 'workshop', lat, lng, label: t('application.pin'), element }]}
        style={styles.map}
        {...mapProps}
      />
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
