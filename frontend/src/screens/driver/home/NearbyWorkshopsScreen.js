import { EmptyState, QueryList, Screen } from '../../../components/ui';
import { useNearbyWorkshops } from '../../../hooks/workshopHooks';
import { useTranslation } from '../../../i18n';
import NearbyWorkshopCard from './NearbyWorkshopCard';

export default function NearbyWorkshopsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useNearbyWorkshops(route.params.position);

  function renderWorkshop(workshop) {
    const params = { workshopId: workshop.id, distanceKm: workshop.distanceKm };
    return (
      <NearbyWorkshopCard
        workshop={workshop}
        onPress={() => navigation.navigate('WorkshopProfile', params)}
      />
    );
  }

  return (
    <Screen title={t('home.listTitle')} subtitle={t('home.listSubtitle')} isScrollable={false}>
      <QueryList
        query={query}
        renderItem={renderWorkshop}
        empty={
          <EmptyState icon="build" title={t('home.nearbyNone')} message={t('home.listEmpty')} />
        }
      />
    </Screen>
  );
}
