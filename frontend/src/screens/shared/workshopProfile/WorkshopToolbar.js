import { StyleSheet } from 'react-native';
import { adapters } from '../../../adapters';
import { BackButton, HeroStatusBar, IconButton, Row } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, spacing } from '../../../theme/tokens';

/** Stays above the hero, so that both actions are in reach at the end of a long list of reviews. */
export default function WorkshopToolbar({ workshop }) {
  const { t } = useTranslation();

  function shareWorkshop() {
    const message = t('workshops.shareMessage', { name: workshop.name });
    adapters.shareLink({ message, url: workshop.shareUrl });
  }

  return (
    <>
      <HeroStatusBar />
      <Row justify="space-between" style={styles.toolbar}>
        <BackButton />
        <IconButton icon="share-outline" label={t('workshops.share')} onPress={shareWorkshop} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.primary,
  },
});
