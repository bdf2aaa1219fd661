/** Returns an expo-image source that stays cached when the signature in `signedUrl` changes. */
export function buildImageSource(signedUrl) {
  return { uri: signedUrl, cacheKey: signedUrl.split('?')[0] };
}

export function getThumbnailSource(media) {
  return buildImageSource(media.thumbnailUrl);
}
