import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { useIsOffline } from '../../stores/connectionStore';
import { colors, spacing } from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function OfflineBanner({ style }) {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Row role="status" gap="sm" style={[styles.banner, style]}>
      <Icon name="cloud-offline" size={16} color={colors.textInverse} />
      <AppText variant="caption" color={colors.textInverse} style={styles.text}>
        <AppText variant="captionStrong" color={colors.textInverse}>
          {t('common.offlineTitle')}
        </AppText>{' '}
        {t('common.offlineMessage')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
});
