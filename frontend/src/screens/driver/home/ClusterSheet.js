import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { BottomSheet, Icon, ListCard, Touchable } from '../../../components/ui';
import WorkshopIdentity from '../../../components/WorkshopIdentity';
import { useTranslation } from '../../../i18n';
import { colors, spacing } from '../../../theme/tokens';

/** Lists the `workshops` of a tapped cluster. It is open again on the return from a profile. */
export default function ClusterSheet({ workshops, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nearestFirst = [...workshops].sort((a, b) => a.distanceKm - b.distanceKm);

  function openProfile({ id, distanceKm }) {
    navigation.navigate('WorkshopProfile', { workshopId: id, distanceKm });
  }

  return (
    <BottomSheet
      isVisible
      title={t('home.clusterCount', { count: workshops.length })}
      onClose={onClose}
    >
      <ListCard>
        {nearestFirst.map((workshop) => (
          <Touchable key={workshop.id} style={styles.row} onPress={() => openProfile(workshop)}>
            <WorkshopIdentity
              workshop={workshop}
              distanceKm={workshop.distanceKm}
              right={<Icon name="chevron-forward" size={18} color={colors.textMuted} />}
            />
          </Touchable>
        ))}
      </ListCard>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
