import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMedia, buildPickerAsset } from '../../../test/builders/media';
import { chooseFromLibrary } from '../../../test/mediaPicker';
import { mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { useUploads } from '../../hooks/useUploads';
import { useToastStore } from '../../stores/toastStore';
import { AppText } from '../ui';
import UploadGrid from './UploadGrid';

const TOTAL_BACKOFF_MS = 7_000;
const onUploaded = jest.fn();

function UploadForm({ route }) {
  const uploader = useUploads({ initialMedia: route.params?.initialMedia, onUploaded });
  return (
    <>
      <UploadGrid uploader={uploader} kinds={['photo', 'video']} maxCount={2} />
      {uploader.isSettled && <AppText>Attached: [{uploader.mediaIds.join()}]</AppText>}
    </>
  );
}

async function pickAssets(assets) {
  await renderScreen(UploadForm);
  await pressButton('Add photo or video');
  await chooseFromLibrary(assets);
}

function advanceThroughRetries() {
  return act(() => jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS));
}

function stallUploads() {
  mockApi.onPost('/media').reply(() => new Promise(() => {}));
}

test('attaches an uploaded photo', async () => {
  mockApi.onPost('/media').reply(201, buildMedia());

  await pickAssets();

  expect(await screen.findByText('Attached: [media-1]')).toBeOnTheScreen();
});

test('reports each upload once', async () => {
  mockApi.onPost('/media').reply(201, buildMedia());

  await pickAssets([buildPickerAsset(), buildPickerAsset()]);

  await waitFor(() => expect(onUploaded).toHaveBeenCalledTimes(2));
});

test('shows the progress of an upload', async () => {
  stallUploads();
  await pickAssets();

  await act(() => mockApi.history.post[0].onUploadProgress({ progress: 0.4 }));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('fails after three retries', async () => {
  mockApi.onPost('/media').networkError();
  await pickAssets();

  await advanceThroughRetries();

  expect(await screen.findByText('Failed, tap to retry')).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(4);
});

test('uploads a failed file again on a tap', async () => {
  mockApi.onPost('/media').networkError();
  await pickAssets();
  await advanceThroughRetries();
  mockApi.onPost('/media').reply(201, buildMedia());

  await pressButton('Failed, tap to retry');

  expect(await screen.findByText('Attached: [media-1]')).toBeOnTheScreen();
});

test('reports a failure in a toast once the screen has closed', async () => {
  mockApi.onPost('/media').networkError();
  await pickAssets();
  await screen.unmount();

  await advanceThroughRetries();

  expect(useToastStore.getState().toast.message).toMatch(/was not sent\. No connection/);
});

test('shows why the server refused a file, without retrying', async () => {
  mockApi.onPost('/media').reply(422, { code: 'file_truncated' });
  await pickAssets();

  await advanceThroughRetries();

  expect(screen.getByRole('alert')).toHaveTextContent(/damaged or incomplete/);
  expect(mockApi.history.post).toHaveLength(1);
});

test.each([
  [{ duration: 61_000 }, /longer than 60 seconds/],
  [{ duration: 30_000, fileSize: 105_000_000 }, /larger than 100/],
])('refuses a video with %j before uploading it', async (overrides, expectedReason) => {
  await pickAssets([buildPickerAsset({ type: 'video', ...overrides })]);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedReason);
  expect(mockApi.history.post).toHaveLength(0);
});

test('uploads a recording that ends a few frames after 60 seconds', async () => {
  mockApi.onPost('/media').reply(201, buildMedia({ kind: 'video' }));

  await pickAssets([buildPickerAsset({ type: 'video', duration: 60_080 })]);

  expect(await screen.findByText('Attached: [media-1]')).toBeOnTheScreen();
});

test('aborts an upload that is removed', async () => {
  stallUploads();
  await pickAssets();

  await pressButton('Remove battery.heic');

  expect(mockApi.history.post[0].signal.aborted).toBe(true);
});

test('offers no further file at the limit', async () => {
  const initialMedia = [buildMedia(), buildMedia({ id: 'media-2' })];

  await renderScreen(UploadForm, { params: { initialMedia } });

  expect(screen.queryByRole('button', { name: 'Add photo or video' })).toBeNull();
});
