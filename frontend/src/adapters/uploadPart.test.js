import { createUploadPart } from './uploadPart';

test("uses the property names that React Native's FormData reads", async () => {
  const part = await createUploadPart({
    uri: 'file:///a.jpg',
    fileName: 'a.jpg',
    mimeType: 'image/jpeg',
  });

  expect(part).toEqual({ uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' });
});
