/** The system's pickers. Each resolves to the picked files, which are none if it was cancelled. */
import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { MAX_VIDEO_SECONDS } from './mediaFiles';

const PICKER_MEDIA_TYPES = { photo: 'images', video: 'videos' };
const DEFAULT_FILE_NAMES = { photo: 'photo.jpg', video: 'video.mp4' };
const DEFAULT_MIME_TYPE = 'application/octet-stream';

function convertImagePickerResult({ assets }) {
  return (assets ?? []).map((asset) => {
    const kind = asset.type === 'video' ? 'video' : 'photo';
    return {
      uri: asset.uri,
      kind,
      fileName: asset.fileName ?? DEFAULT_FILE_NAMES[kind],
      mimeType: asset.mimeType ?? DEFAULT_MIME_TYPE,
      byteCount: asset.fileSize,
      durationMs: asset.duration,
    };
  });
}

/** Android's camera opens for one `kind`, "photo" or "video". It needs the camera permission. */
export async function pickFromCamera(kind) {
  const result = await ImagePicker.launchCameraAsync({
    mediaTypes: [PICKER_MEDIA_TYPES[kind]],
    videoMaxDuration: MAX_VIDEO_SECONDS,
    // At the default quality, a minute of video can exceed the size limit.
    videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
  });
  return convertImagePickerResult(result);
}

/** The library picker runs outside the app, so it needs no permission. */
export async function pickFromLibrary(kinds, maxCount) {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: kinds.flatMap((kind) => PICKER_MEDIA_TYPES[kind] ?? []),
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    // The default, passthrough, leaves a 4K clip above the size limit.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
  });
  return convertImagePickerResult(result);
}

export async function pickFromFiles(kinds, maxCount) {
  const { assets } = await DocumentPicker.getDocumentAsync({
    type: kinds.includes('photo') ? ['application/pdf', 'image/*'] : 'application/pdf',
    multiple: maxCount > 1,
    base64: false,
  });
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    kind: asset.mimeType?.startsWith('image/') ? 'photo' : 'pdf',
    fileName: asset.name,
    mimeType: asset.mimeType ?? DEFAULT_MIME_TYPE,
    byteCount: asset.size,
  }));
}
