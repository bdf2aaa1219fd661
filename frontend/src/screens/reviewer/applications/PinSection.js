import { StyleSheet } from 'react-native';
import { adapters } from '../../../adapters';
import IconMarker from '../../../components/map/IconMarker';
import PositionMarker from '../../../components/map/PositionMarker';
import { ListCard, ListRow, Notice, Section } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { openMapsApp } from '../../../utils/externalApps';

/** The applicant's pin, joined by a line to the centre of their postcode. */
export default function PinSection({ application }) {
  const { t } = useTranslation();
  const pin = { lat: application.lat, lng: application.lng };
  const centre = { lat: application.postcodeCentre.lat, lng: application.postcodeCentre.lng };
  const centreLabel = t('reviewer.postcodeCentre', { postcode: application.postcode });
  const markers = [
    { id: 'postcode', ...centre, label: centreLabel, element: <PositionMarker /> },
    { id: 'pin', ...pin, label: application.name, element: <IconMarker icon="construct" /> },
  ];

  return (
    <Section title={t('reviewer.fields.pin')}>
      {!application.isPinPlausible && <Notice tone="warning" message={t('reviewer.pinFar')} />}
      <ListCard>
        <adapters.MapView
          fitTo={[pin, centre]}
          markers={markers}
          line={[pin, centre]}
          style={styles.map}
        />
        <ListRow
          icon="map"
          title={t('reviewer.openInMaps')}
          subtitle={centreLabel}
          onPress={() => openMapsApp(pin)}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
