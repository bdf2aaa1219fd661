/** Checks and prepares a picked file: `{ uri, kind, fileName, mimeType, byteCount, durationMs }`. */
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { ApiError } from '../api/ApiError';

export const MAX_VIDEO_SECONDS = 60;

const MEBIBYTE = 1024 * 1024;
const MAX_VIDEO_BYTES = 100 * MEBIBYTE;
const MAX_PDF_BYTES = 20 * MEBIBYTE;
// Keeps a photographed document legible, and even pure noise under the limit of 10 MB.
const MAX_PHOTO_EDGE_PX = 2048;
const PHOTO_QUALITY = 0.8;

/** Returns the error code that the server would answer `file` with, or null. */
function findFileErrorCode({ kind, byteCount, durationMs }) {
  if (kind === 'video' && Math.round(durationMs / 1000) > MAX_VIDEO_SECONDS) {
    return 'video_too_long';
  }
  if (kind === 'video' && byteCount > MAX_VIDEO_BYTES) return 'video_too_large';
  if (kind === 'pdf' && byteCount > MAX_PDF_BYTES) return 'pdf_too_large';
  return null;
}

/** Enforces the limits, and re-encodes a photo, since pickers can pass HEIC and GPS tags through. */
export async function prepareFile(file) {
  const code = findFileErrorCode(file);
  if (code) throw new ApiError({ code, status: 422 });
  if (file.kind !== 'photo') return file;
  try {
    const { uri } = await encodePhoto(file.uri);
    const fileName = `${file.fileName.replace(/\.\w+$/, '')}.jpg`;
    return { ...file, uri, fileName, mimeType: 'image/jpeg' };
  } catch (error) {
    throw new ApiError({ code: 'file_truncated', message: error.message, status: 422 });
  }
}

async function encodePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const longerEdge = image.width > image.height ? 'width' : 'height';
  if (image[longerEdge] > MAX_PHOTO_EDGE_PX) {
    const original = image;
    image = await context.resize({ [longerEdge]: MAX_PHOTO_EDGE_PX }).renderAsync();
    original.release();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  image.release();
  context.release();
  return result;
}
