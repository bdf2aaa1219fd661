import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, MapScreen, Spinner } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, radius, spacing, tones } from '../../../theme/tokens';
import FloatingButton from './FloatingButton';
import NearbySummary from './NearbySummary';
import WorkshopMap from './WorkshopMap';

/** Home's layout with a map. `position` is null while the device is still locating. */
export default function MapHome({ position, vehicleSwitcher, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [recentreCount, setRecentreCount] = useState(0);

  const map = (
    <>
      {position ? (
        <WorkshopMap position={position} recentreKey={recentreCount} />
      ) : (
        <Column align="center" flex={1} style={styles.placeholder}>
          <Spinner size={28} />
          <AppText isMuted>{t('location.locating')}</AppText>
        </Column>
      )}
      <FloatingButton
        icon="medkit"
        color={colors.emergency}
        label={t('safety.open')}
        style={styles.safety}
        onPress={() => navigation.navigate('Safety')}
      />
    </>
  );
  const controls = (
    <>
      <View style={styles.switcher}>{vehicleSwitcher}</View>
      <FloatingButton
        icon="locate"
        label={t('home.recentre')}
        onPress={() => setRecentreCount(recentreCount + 1)}
      />
    </>
  );

  return (
    <MapScreen map={map} controls={controls}>
      <NearbySummary position={position} />
      {children}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center', backgroundColor: tones.neutral.background },
  switcher: { flex: 1 },
  safety: { position: 'absolute', right: spacing.lg, bottom: radius.sheet + spacing.md },
});
