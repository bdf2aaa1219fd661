import { StyleSheet } from 'react-native';
import { AppText, Button, Column, IconTile, Spinner } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, spacing } from '../../../theme/tokens';

/** Covers a slide while its `status` is "loading" or "error". */
export default function SlideStatus({ status, onRetry }) {
  const { t } = useTranslation();

  if (status === 'loading') {
    return (
      <Column align="center" style={[StyleSheet.absoluteFill, styles.loading]}>
        <Spinner size={36} color={colors.textInverse} />
      </Column>
    );
  }
  if (status !== 'error') return null;
  return (
    <Column align="center" gap="lg" style={[StyleSheet.absoluteFill, styles.error]}>
      <IconTile icon="cloud-offline" tone="neutral" size={72} />
      <Column gap="xs">
        <AppText role="alert" variant="title" align="center" color={colors.textInverse}>
          {t('common.loadFailed')}
        </AppText>
        <AppText align="center" color={colors.track}>
          {t('media.loadFailedHint')}
        </AppText>
      </Column>
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Column>
  );
}

const styles = StyleSheet.create({
  loading: { justifyContent: 'center', pointerEvents: 'none' },
  error: {
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.viewerBackground,
  },
});
