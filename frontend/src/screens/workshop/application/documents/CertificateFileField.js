import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import MediaThumbnail from '../../../../components/media/MediaThumbnail';
import UploadGrid from '../../../../components/media/UploadGrid';
import { AppText, Card, IconButton, Row, Touchable } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';
import { spacing } from '../../../../theme/tokens';

/** The one file of a certificate. Once uploaded, it opens full-screen to check its legibility. */
export default function CertificateFileField({ title, uploader, isSubmitted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [upload] = uploader.uploads;

  if (!upload?.media) {
    const error = isSubmitted && !upload ? t('application.fileRequired') : undefined;
    return <UploadGrid uploader={uploader} kinds={['photo', 'pdf']} maxCount={1} error={error} />;
  }
  const { key, media, fileName } = upload;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('application.viewFile', { fileName })}
        onPress={() => navigation.navigate('MediaViewer', { media: [media], title })}
      >
        <MediaThumbnail media={media} style={styles.preview} />
      </Touchable>
      <Row>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.fileName}>
          {fileName}
        </AppText>
        <IconButton
          icon="trash-outline"
          label={t('media.remove', { fileName })}
          onPress={() => uploader.removeUpload(key)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  preview: { height: 170 },
  fileName: { flex: 1, marginLeft: spacing.xs },
});
