import { StyleSheet } from 'react-native';
import { AppText, Avatar, Icon, Row, ScreenHeader, Toggle } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { formatKilometres } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import { useAvailability } from './useAvailability';

const AVAILABILITY_COLORS = {
  available: colors.success,
  unavailable: colors.textMuted,
  suspended: colors.error,
  closed: colors.textMuted,
};

export default function AvailabilityHeader() {
  const { t } = useTranslation();
  const { workshop, availability, mutation } = useAvailability();
  if (!workshop) return <ScreenHeader title={t('tabs.home')} />;

  const isAvailable = availability === 'available';
  const canToggle = isAvailable || availability === 'unavailable';
  const color = AVAILABILITY_COLORS[availability];
  const toggle = (
    <Toggle
      label={t('workshopJobs.home.receiveRequests')}
      value={mutation.isPending ? mutation.variables : isAvailable}
      isDisabled={!canToggle || mutation.isPending}
      onChange={mutation.mutate}
    />
  );

  return (
    <ScreenHeader left={<Avatar name={workshop.name} />} right={toggle}>
      <AppText role="heading" variant="heading" numberOfLines={2}>
        {workshop.name}
      </AppText>
      <Row gap="xs">
        <Icon name="ellipse" size={8} color={color} />
        <AppText variant="captionStrong" color={color} style={styles.status}>
          {joinDetails(
            t(`workshopJobs.availability.${availability}`),
            isAvailable && formatKilometres(workshop.radiusKm),
          )}
        </AppText>
      </Row>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ status: { flexShrink: 1 } });
