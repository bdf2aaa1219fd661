import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Column, IconTile, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { getCategoryLabel, getVehicleName } from '../../../utils/jobLabels';
import { formatKilometres } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import { formatRequestAge } from '../jobs/requestAge';

export default function EmergencyRequestCard({ request, onPress }) {
  const { t } = useTranslation();
  const { category, description, vehicle } = request;
  const problem = category && category !== 'other' && getCategoryLabel(category);

  return (
    <Card variant="emergency">
      <Touchable style={styles.summary} onPress={onPress}>
        <IconTile icon="warning" tone="emergency" />
        <Column gap="xxs" flex={1}>
          <AppText variant="bodyStrong">{joinDetails(t('jobTypes.emergency'), problem)}</AppText>
          <AppText variant="caption" isMuted>
            {joinDetails(`${getVehicleName(vehicle)} ${vehicle.year}`, formatRequestAge(request))}
          </AppText>
        </Column>
        <AppText variant="amount">{formatKilometres(request.distanceKm)}</AppText>
      </Touchable>
      {Boolean(description) && (
        <AppText numberOfLines={3}>{t('common.quoted', { text: description })}</AppText>
      )}
      <Button
        label={t('workshopJobs.offer.send')}
        badgeCount={request.unreadMessageCount}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
