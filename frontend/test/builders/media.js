/** Returns a `MediaResponse`, which is a photo unless `overrides` has another `kind`. */
export function buildMedia({ id = 'media-1', ...overrides } = {}) {
  const baseUrl = `https://api.pannio.example/media/${id}`;
  return {
    id,
    kind: 'photo',
    fileName: 'battery.jpg',
    url: `${baseUrl}/original.jpg?signature=1`,
    thumbnailUrl: `${baseUrl}/thumbnail.jpg?signature=1`,
    pageUrls: [],
    width: 800,
    height: 600,
    durationSeconds: null,
    ...overrides,
  };
}

/** Returns an asset as expo-image-picker reports it. */
export function buildPickerAsset(overrides) {
  return {
    uri: 'file:///cache/battery.heic',
    type: 'image',
    fileName: 'battery.heic',
    mimeType: 'image/heic',
    fileSize: 2_000_000,
    duration: null,
    ...overrides,
  };
}
