import { StyleSheet } from 'react-native';
import LanguageSheet from '../../components/account/LanguageSheet';
import BrandMark from '../../components/BrandMark';
import { AppText, Column, Hero, Icon, Row, Touchable } from '../../components/ui';
import { useDisclosure } from '../../hooks/useDisclosure';
import { LANGUAGES, setLanguage, useTranslation } from '../../i18n';
import { colors, radius, sizes, spacing } from '../../theme/tokens';

const BENEFITS = [
  { icon: 'shield-checkmark', textKey: 'welcome.checkedByHand' },
  { icon: 'pricetag', textKey: 'welcome.fixedPrice' },
  { icon: 'lock-closed', textKey: 'welcome.moneyHeld' },
];

export default function WelcomeHero() {
  const { t, language } = useTranslation();
  const languageSheet = useDisclosure();

  function selectLanguage(selectedLanguage) {
    setLanguage(selectedLanguage);
    languageSheet.onClose();
  }

  return (
    <Hero>
      <Row wrap justify="space-between">
        <Row>
          <BrandMark size={56} />
          <AppText variant="display" color={colors.textInverse} maxFontSizeMultiplier={1}>
            {t('welcome.appName')}
          </AppText>
        </Row>
        <Touchable
          aria-label={`${t('accounts.language')}: ${LANGUAGES[language].name}`}
          style={styles.languageButton}
          onPress={languageSheet.onOpen}
        >
          <Icon name="language" size={18} color={colors.textInverse} />
          <AppText variant="captionStrong" color={colors.textInverse}>
            {LANGUAGES[language].name}
          </AppText>
        </Touchable>
      </Row>
      <AppText
        role="heading"
        variant="display"
        color={colors.textInverse}
        maxFontSizeMultiplier={1.15}
        style={styles.headline}
      >
        {t('welcome.headline')}
      </AppText>
      <Column gap="sm">
        {BENEFITS.map(({ icon, textKey }) => (
          <Row key={icon} gap="sm">
            <Icon name={icon} size={18} color={colors.textInverse} />
            <AppText color={colors.textInverse} style={styles.benefit}>
              {t(textKey)}
            </AppText>
          </Row>
        ))}
      </Column>
      <LanguageSheet {...languageSheet} onSelect={selectLanguage} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  languageButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryDark,
  },
  headline: { marginTop: spacing.md },
  benefit: { flex: 1 },
});
