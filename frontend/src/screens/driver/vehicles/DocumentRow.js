import { StyleSheet } from 'react-native';
import MediaThumbnail from '../../../components/media/MediaThumbnail';
import { ListRow } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dateFormat';
import ExpiryBadge from './ExpiryBadge';

export default function DocumentRow({ document: { kind, media, expiresOn }, onPress }) {
  const { t } = useTranslation();
  const expiryKey = kind === 'inspection' ? 'vehicleDocuments.due' : 'vehicleDocuments.until';
  return (
    <ListRow
      left={<MediaThumbnail media={media} style={styles.thumbnail} />}
      title={t(`vehicleDocuments.kinds.${kind}`)}
      subtitle={
        expiresOn ? t(expiryKey, { date: formatDate(expiresOn) }) : t('vehicleDocuments.noExpiry')
      }
      right={expiresOn && <ExpiryBadge expiresOn={expiresOn} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTarget - 2 * spacing.xs,
    height: sizes.touchTarget,
    marginHorizontal: spacing.xs,
    borderRadius: radius.small,
  },
});
