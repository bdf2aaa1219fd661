import { StyleSheet, View } from 'react-native';
import { AppText, Button, HeroStatusBar, Screen, Touchable } from '../../components/ui';
import { useTokenRevocation } from '../../hooks/useTokenRevocation';
import { useTranslation } from '../../i18n';
import { colors, sizes } from '../../theme/tokens';
import LegalLinks from './LegalLinks';
import SignInForm from './SignInForm';
import { useSignInLink } from './useSignInLink';
import WelcomeHero from './WelcomeHero';

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  useSignInLink();
  useTokenRevocation();

  return (
    <Screen header={<HeroStatusBar />} hasOfflineBanner={false}>
      <WelcomeHero />
      <SignInForm />
      <View style={styles.links}>
        <Touchable
          style={styles.createAccount}
          onPress={() => navigation.navigate('CreateAccount')}
        >
          <AppText isMuted align="center">
            {t('welcome.newHere')}{' '}
            <AppText variant="bodyStrong" color={colors.primary}>
              {t('createAccount.title')}
            </AppText>
          </AppText>
        </Touchable>
        <Button
          variant="dangerText"
          isCompact
          icon="call"
          label={t('welcome.safety')}
          onPress={() => navigation.navigate('Safety')}
        />
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexGrow: 1 },
  createAccount: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
