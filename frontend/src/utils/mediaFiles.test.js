import { mockPhotoEncoding } from '../../test/mediaPicker';
import { prepareFile } from './mediaFiles';

const PHOTO = { uri: 'file:///a.heic', kind: 'photo', fileName: 'a.heic', mimeType: 'image/heic' };

test('re-encodes a small photo as JPEG', async () => {
  mockPhotoEncoding();

  expect(await prepareFile(PHOTO)).toMatchObject({
    uri: 'file:///cache/encoded.jpg',
    fileName: 'a.jpg',
    mimeType: 'image/jpeg',
  });
});

test.each([
  [{ width: 8064, height: 6048 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 2048, height: 1536 }, []],
])('limits the longer edge of a photo of %j', async (size, expectedResizes) => {
  const context = mockPhotoEncoding(size);

  await prepareFile(PHOTO);

  expect(context.resize.mock.calls).toEqual(expectedResizes);
});

test('refuses a photo that cannot be decoded', async () => {
  mockPhotoEncoding().renderAsync.mockRejectedValue(new Error('decoding failed'));

  await expect(prepareFile(PHOTO)).rejects.toMatchObject({ code: 'file_truncated' });
});

test('refuses a PDF above 20 MB', async () => {
  const pdf = { kind: 'pdf', byteCount: 21_000_000 };

  await expect(prepareFile(pdf)).rejects.toMatchObject({ code: 'pdf_too_large' });
});
