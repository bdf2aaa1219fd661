import DocumentThumbnail from '../../../components/media/DocumentThumbnail';
import { ListRow } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDate } from '../../../utils/dateFormat';
import ExpiryBadge from './ExpiryBadge';

export default function DocumentRow({ document: { kind, media, expiresOn }, onPress }) {
  const { t } = useTranslation();
  const expiryKey = kind === 'inspection' ? 'vehicleDocuments.due' : 'vehicleDocuments.until';
  return (
    <ListRow
      left={<DocumentThumbnail media={media} />}
      title={t(`vehicleDocuments.kinds.${kind}`)}
      subtitle={
        expiresOn ? t(expiryKey, { date: formatDate(expiresOn) }) : t('vehicleDocuments.noExpiry')
      }
      right={expiresOn && <ExpiryBadge expiresOn={expiresOn} />}
      onPress={onPress}
    />
  );
}
