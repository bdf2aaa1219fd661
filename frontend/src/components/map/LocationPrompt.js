import { useTranslation } from '../../i18n';
import { AppText, Card, Column, IconTile, Row } from '../ui';
import LocationButton from './LocationButton';

function getExplanationKey({ isGranted, canAskAgain }) {
  if (isGranted) return 'location.unavailable';
  return canAskAgain ? 'location.explanation' : 'location.blocked';
}

/** Says why `device` has no position and offers the remedy. `children` is the postcode field. */
export default function LocationPrompt({ device, variant, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <IconTile icon="location" />
        <Column gap="xxs" flex={1}>
          <AppText role="heading" variant="bodyStrong">
            {t('location.title')}
          </AppText>
          <AppText variant="caption" isMuted>
            {t(getExplanationKey(device.permission))}
          </AppText>
        </Column>
      </Row>
      <LocationButton device={device} variant={variant} />
      {children}
    </Card>
  );
}
