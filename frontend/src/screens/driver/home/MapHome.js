import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import FloatingButton from '../../../components/map/FloatingButton';
import RecentreButton from '../../../components/map/RecentreButton';
import { AppText, Column, MapScreen, Spinner } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, tones } from '../../../theme/tokens';
import { EMERGENCY_NUMBER } from '../../../utils/emergencyCall';
import NearbySummary from './NearbySummary';
import WorkshopMap from './WorkshopMap';

/** Home's layout with a map. `position` is null while the device is still locating. */
export default function MapHome({ position, vehicleSwitcher, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [recentreCount, setRecentreCount] = useState(0);

  const map = position ? (
    <>
      <WorkshopMap position={position} recentreKey={recentreCount} />
      <RecentreButton
        label={t('home.recentre')}
        onPress={() => setRecentreCount(recentreCount + 1)}
      />
    </>
  ) : (
    <Column align="center" flex={1} style={styles.placeholder}>
      <Spinner size={28} />
      <AppText isMuted>{t('location.locating')}</AppText>
    </Column>
  );
  const controls = (
    <>
      <View style={styles.switcher}>{vehicleSwitcher}</View>
      <FloatingButton
        icon="medkit"
        text={EMERGENCY_NUMBER}
        color={colors.emergency}
        label={t('safety.open')}
        onPress={() => navigation.navigate('Safety')}
      />
    </>
  );

  return (
    <MapScreen map={map} controls={controls} footer={footer}>
      <NearbySummary position={position} />
      {children}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center', backgroundColor: tones.neutral.background },
  switcher: { flex: 1 },
});
