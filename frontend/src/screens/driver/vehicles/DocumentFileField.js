import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import MediaSourceSheet from '../../../components/media/MediaSourceSheet';
import MediaThumbnail from '../../../components/media/MediaThumbnail';
import UploadGrid from '../../../components/media/UploadGrid';
import { Button, Card, Row, Touchable } from '../../../components/ui';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTranslation } from '../../../i18n';

const FILE_KINDS = ['photo', 'pdf'];

/** Uploads one file through `uploader`, then previews it. `title` heads the viewer. */
export default function DocumentFileField({ uploader, title, error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sourceSheet = useDisclosure();
  const [upload] = uploader.uploads;
  const openViewer = () => navigation.navigate('MediaViewer', { media: uploader.media, title });

  function replaceFile(files) {
    uploader.removeUpload(upload.key);
    uploader.addFiles(files);
  }

  return (
    <>
      {upload?.media ? (
        <Card>
          <Touchable aria-label={upload.media.fileName} onPress={openViewer}>
            <MediaThumbnail media={upload.media} style={styles.preview} />
          </Touchable>
          <Row wrap gap="sm">
            <Button
              variant="secondary"
              isCompact
              flex={1}
              icon="expand-outline"
              label={t('vehicleDocuments.view')}
              onPress={openViewer}
            />
            <Button
              variant="secondary"
              isCompact
              flex={1}
              icon="swap-horizontal"
              label={t('vehicleDocuments.replace')}
              onPress={sourceSheet.onOpen}
            />
          </Row>
        </Card>
      ) : (
        <UploadGrid uploader={uploader} kinds={FILE_KINDS} maxCount={1} error={error} />
      )}
      <MediaSourceSheet {...sourceSheet} kinds={FILE_KINDS} onPick={replaceFile} />
    </>
  );
}

const styles = StyleSheet.create({ preview: { height: 200 } });
