import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { adapters } from '../../../adapters';
import IconMarker from '../../../components/map/IconMarker';
import PulseRing from '../../../components/map/PulseRing';
import { IconButton } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme/tokens';

const RING_PHASES = [0.15, 0.48, 0.81];

/** The request's position under a pulse. A native marker cannot animate, so it is an overlay. */
export default function SearchMap({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tone = job.type === 'emergency' ? 'emergency' : 'brand';
  return (
    <View style={styles.map}>
      <adapters.MapView centre={job} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {RING_PHASES.map((phase) => (
          <PulseRing key={phase} phase={phase} tone={tone} />
        ))}
        <IconMarker icon="car-sport" tone={tone} />
      </View>
      {job.allowedActions.includes('edit_request') && (
        <IconButton
          icon="pencil"
          label={t('requests.correctPosition')}
          isFloating
          style={styles.button}
          onPress={() => navigation.navigate('RequestPosition', { jobId: job.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 170, overflow: 'hidden' },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
