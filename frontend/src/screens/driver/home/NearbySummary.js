import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Button, IconButton, Row } from '../../../components/ui';
import { useNearbyWorkshops } from '../../../hooks/workshopHooks';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme/tokens';

function getSummary(t, { data, isError }) {
  if (!data) return isError ? t('home.nearbyFailed') : t('home.nearbyLoading');
  return data.length > 0 ? t('home.nearbyCount', { count: data.length }) : t('home.nearbyNone');
}

/** The number of workshops around `position`, with the way to their list. */
export default function NearbySummary({ position }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNearbyWorkshops(position);
  return (
    <Row gap="sm" style={styles.row}>
      <AppText role="heading" variant="heading" isMuted={!query.data} style={styles.summary}>
        {getSummary(t, query)}
      </AppText>
      {query.data?.length > 0 && (
        <Button
          variant="text"
          isCompact
          style={styles.button}
          label={t('home.seeList')}
          onPress={() => navigation.navigate('NearbyWorkshops', { position })}
        />
      )}
      {!query.data && query.isError && (
        <IconButton
          icon="refresh"
          tone="primary"
          label={t('common.retry')}
          onPress={query.refetch}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button's touch target reaches into the gaps above and below the row.
  row: { minHeight: 46, marginVertical: -spacing.sm },
  summary: { flex: 1, paddingVertical: spacing.sm },
  button: { paddingHorizontal: spacing.xs },
});
