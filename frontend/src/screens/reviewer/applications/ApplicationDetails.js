import { StyleSheet } from 'react-native';
import { AppText, Icon, KeyValueRow, ListCard, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { formatKilometres } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import { formatAddress, formatServices } from '../../../utils/workshopLabels';

const MIN_PIN_MOVEMENT_KM = 0.01;

function describePin({ pinDistanceKm, isPinPlausible }, t) {
  // The form starts at the postcode's centre, so a pin there confirms nothing.
  if (pinDistanceKm < MIN_PIN_MOVEMENT_KM) {
    return { icon: 'warning', color: colors.warning, text: t('reviewer.pinUnmoved') };
  }
  const text = t('reviewer.pinDistance', { distance: formatKilometres(pinDistanceKm) });
  return isPinPlausible
    ? { icon: 'shield-checkmark', color: colors.successFill, text }
    : { icon: 'warning', color: colors.error, text };
}

export default function ApplicationDetails({ application }) {
  const { t } = useTranslation();

  if (application.kind === 'mechanic') {
    return (
      <ListCard>
        <KeyValueRow label={t('reviewer.mechanicAt')} value={application.name} />
      </ListCard>
    );
  }
  const pin = describePin(application, t);
  return (
    <ListCard>
      <KeyValueRow label={t('reviewer.fields.address')} value={formatAddress(application)} />
      <KeyValueRow label={t('reviewer.fields.pin')}>
        <Row gap="xs" style={styles.shrink}>
          <Icon name={pin.icon} size={16} color={pin.color} />
          <AppText variant="bodyStrong" style={styles.shrink}>
            {pin.text}
          </AppText>
        </Row>
      </KeyValueRow>
      <KeyValueRow
        label={t('reviewer.fields.services')}
        value={joinDetails(formatServices(application), formatKilometres(application.radiusKm))}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
