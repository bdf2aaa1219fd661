import { StyleSheet, View } from 'react-native';
import MediaSourceSheet from '../../../components/media/MediaSourceSheet';
import UploadTile from '../../../components/media/UploadTile';
import { Avatar, IconTile, Touchable } from '../../../components/ui';
import { useUpdateProfile } from '../../../hooks/profileHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useUploads } from '../../../hooks/useUploads';
import { useTranslation } from '../../../i18n';
import { colors } from '../../../theme/tokens';
import { showErrorToast } from '../../../utils/errorToasts';
import { buildImageSource } from '../../../utils/mediaSources';

const AVATAR_SIZE = 82;
const BORDER_WIDTH = 3;

/** The user's avatar. A tap replaces it with a photo, whose upload shows in its place. */
export default function AvatarPicker({ user }) {
  const { t } = useTranslation();
  const sourceSheet = useDisclosure();
  const mutation = useUpdateProfile();
  const uploader = useUploads({ onUploaded: saveAvatar });
  const [upload] = uploader.uploads;

  function saveAvatar(media, { key }) {
    mutation.mutate(
      { avatarMediaId: media.id },
      {
        onError: showErrorToast,
        onSettled: () => uploader.removeUpload(key),
      },
    );
  }

  return (
    <>
      {upload ? (
        <UploadTile
          upload={upload}
          size={AVATAR_SIZE + 2 * BORDER_WIDTH}
          onRetry={uploader.retryUpload}
          onRemove={uploader.removeUpload}
        />
      ) : (
        <Touchable
          aria-label={t('profile.changePhoto')}
          style={styles.frame}
          onPress={sourceSheet.onOpen}
        >
          <Avatar
            name={user.name}
            source={user.avatarUrl && buildImageSource(user.avatarUrl)}
            size={AVATAR_SIZE}
          />
          <View style={styles.cameraBadge}>
            <IconTile icon="camera" size={32} />
          </View>
        </Touchable>
      )}
      <MediaSourceSheet {...sourceSheet} onPick={uploader.addFiles} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: BORDER_WIDTH, borderColor: colors.surface, borderRadius: 29 },
  cameraBadge: { position: 'absolute', right: -8, bottom: -8 },
});
