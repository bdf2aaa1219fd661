import { StyleSheet } from 'react-native';
import { AppText, FieldFrame, IconButton, Row } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { opacity, spacing } from '../../../../theme/tokens';
import { formatKilometres } from '../../../../utils/numberFormat';
import WorkshopMapCard from './WorkshopMapCard';

const RADIUS_OPTIONS_KM = [1, 2, 3, 5, 8, 10, 15, 20, 25, 30, 35, 40, 45, 50];
// The fixed part makes the circle grow on screen with the radius.
const MAP_MARGIN_KM = 8;
const MAP_SPAN_PER_RADIUS = 2.2;

/** The service radius in kilometres, drawn around `centre`. */
export default function RadiusField({ centre: { lat, lng }, value, error, onChange }) {
  const { t } = useTranslation();

  function buildButtonProps(radiusKm) {
    return {
      tone: 'primary',
      disabled: !radiusKm,
      style: !radiusKm && styles.disabled,
      onPress: () => onChange(radiusKm),
    };
  }

  return (
    <FieldFrame label={t('application.radius')} hint={t('application.radiusHint')} error={error}>
      <WorkshopMapCard
        position={{ lat, lng }}
        spanKm={value * MAP_SPAN_PER_RADIUS + MAP_MARGIN_KM}
        circles={[{ lat, lng, radiusKm: value, tone: 'brand' }]}
      >
        <Row justify="space-between" style={styles.stepper}>
          <IconButton
            icon="remove"
            label={t('application.decreaseRadius')}
            {...buildButtonProps(RADIUS_OPTIONS_KM.findLast((option) => option < value))}
          />
          <AppText variant="amount" aria-live="polite">
            {formatKilometres(value)}
          </AppText>
          <IconButton
            icon="add"
            label={t('application.increaseRadius')}
            {...buildButtonProps(RADIUS_OPTIONS_KM.find((option) => option > value))}
          />
        </Row>
      </WorkshopMapCard>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: spacing.md },
  disabled: { opacity: opacity.disabled },
});
