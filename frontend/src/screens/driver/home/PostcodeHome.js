import { useNavigation } from '@react-navigation/native';
import LocationPrompt from '../../../components/map/LocationPrompt';
import PostcodeField from '../../../components/PostcodeField';
import { AppText, Button, Screen, ScreenHeader } from '../../../components/ui';
import { usePostcode } from '../../../hooks/postcodeHooks';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { EMERGENCY_NUMBER } from '../../shared/safety/emergencyCall';
import NearbySummary from './NearbySummary';

/** Home's layout while `device` has no position. */
export default function PostcodeHome({ device, postcode, onChangePostcode, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postcodeCentre = usePostcode(postcode).data;

  const safetyButton = (
    <Button
      icon="medkit"
      variant="dangerSecondary"
      isCompact
      label={EMERGENCY_NUMBER}
      aria-label={t('safety.open')}
      onPress={() => navigation.navigate('Safety')}
    />
  );
  const header = (
    <ScreenHeader right={safetyButton}>
      <AppText role="heading" variant="title" color={colors.primary}>
        {t('home.title')}
      </AppText>
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <LocationPrompt device={device}>
        <PostcodeField value={postcode} onChange={onChangePostcode} />
      </LocationPrompt>
      {children}
      {postcodeCentre && <NearbySummary position={postcodeCentre} />}
    </Screen>
  );
}
