import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../i18n';
import { AppText, Button, Card, Row, Touchable } from '../ui';
import MediaSourceSheet from './MediaSourceSheet';
import MediaThumbnail from './MediaThumbnail';
import UploadGrid from './UploadGrid';

const FILE_KINDS = ['photo', 'pdf'];

/** Uploads one file through `uploader`, then previews it. `title` heads the viewer. */
export default function DocumentFileField({ uploader, title, isSubmitted }) {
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
          <AppText variant="captionStrong" numberOfLines={1} ellipsizeMode="middle">
            {upload.media.fileName}
          </AppText>
          <Row wrap gap="sm">
            <Button
              variant="secondary"
              isCompact
              flex={1}
              icon="expand-outline"
              label={t('documentFile.view')}
              onPress={openViewer}
            />
            <Button
              variant="secondary"
              isCompact
              flex={1}
              icon="swap-horizontal"
              label={t('documentFile.replace')}
              onPress={sourceSheet.onOpen}
            />
          </Row>
        </Card>
      ) : (
        <UploadGrid
          uploader={uploader}
          kinds={FILE_KINDS}
          maxCount={1}
          error={isSubmitted && !upload && t('documentFile.required')}
        />
      )}
      <MediaSourceSheet {...sourceSheet} kinds={FILE_KINDS} onPick={replaceFile} />
    </>
  );
}

const styles = StyleSheet.create({ preview: { height: 170 } });
