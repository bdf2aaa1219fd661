import { useNavigation } from '@react-navigation/native';
import LocationPrompt from '../../../components/map/LocationPrompt';
import PostcodeField from '../../../components/PostcodeField';
import { AppText, Button, FormField, Screen, ScreenHeader } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { EMERGENCY_NUMBER } from '../../../utils/emergencyCall';
import PostcodeSummary from './PostcodeSummary';

/** Home's layout while `device` has no position. `control` holds the `postcode` field. */
export default function PostcodeHome({ device, control, footer, onChangePostcode, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
    <Screen header={header} footer={footer}>
      <LocationPrompt device={device}>
        <FormField
          as={PostcodeField}
          control={control}
          name="postcode"
          rules={{ onChange: onChangePostcode }}
        />
      </LocationPrompt>
      <PostcodeSummary control={control} />
      {children}
    </Screen>
  );
}
