import { StyleSheet } from 'react-native';
import { AppText, Icon, KeyValueRow, ListCard, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { formatKilometres } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';
import { formatAddress, formatServices } from '../../../utils/workshopLabels';

export default function ApplicationDetails({ application }) {
  const { t } = useTranslation();

  if (application.kind === 'mechanic') {
    return (
      <ListCard>
        <KeyValueRow label={t('reviewer.mechanicAt')} value={application.name} />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <KeyValueRow label={t('reviewer.fields.address')} value={formatAddress(application)} />
      <KeyValueRow label={t('reviewer.fields.pin')}>
        <Row gap="xs" style={styles.shrink}>
          {application.isPinPlausible ? (
            <Icon name="shield-checkmark" size={16} color={colors.successFill} />
          ) : (
            <Icon name="warning" size={16} color={colors.error} />
          )}
          <AppText variant="bodyStrong" style={styles.shrink}>
            {t('reviewer.pinDistance', { distance: formatKilometres(application.pinDistanceKm) })}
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
