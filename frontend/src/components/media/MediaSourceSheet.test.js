import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { buildPickerAsset } from '../../../test/builders/media';
import { chooseFromLibrary, selectMediaSource } from '../../../test/mediaPicker';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { useToastStore } from '../../stores/toastStore';
import MediaSourceSheet from './MediaSourceSheet';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const onPick = jest.fn();

function renderSheet(kinds = ['photo', 'video', 'pdf']) {
  return renderScreen(() => (
    <MediaSourceSheet isVisible kinds={kinds} onPick={onPick} onClose={jest.fn()} />
  ));
}

test('offers only the sources of the allowed kinds', async () => {
  await renderSheet(['photo']);

  expect(screen.queryByRole('button', { name: /Record a video|Choose a file/ })).toBeNull();
});

test('waits for the dismissal of the sheet on iOS only', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await renderSheet();

  await pressButton(/Choose from library/);

  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('limits a recording to 60 seconds', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  await renderSheet();

  await selectMediaSource(/Record a video/);

  expect(launchCameraAsync.mock.calls).toMatchObject([
    [{ mediaTypes: ['videos'], videoMaxDuration: 60 }],
  ]);
});

test('explains a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await renderSheet();

  await pressButton(/Take a photo/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs the camera/);
});

test('leads to Settings once the camera permission is denied for good', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await renderSheet();
  await pressButton(/Take a photo/);

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('picks a PDF from files', async () => {
  const asset = { uri: 'file:///policy.pdf', name: 'policy.pdf', mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  await renderSheet();

  await selectMediaSource(/Choose a file/);

  expect(onPick.mock.calls).toMatchObject([[[{ kind: 'pdf', fileName: 'policy.pdf' }]]]);
});

test('drops files beyond the limit', async () => {
  await renderSheet();

  await chooseFromLibrary([buildPickerAsset(), buildPickerAsset()]);

  expect(onPick.mock.lastCall[0]).toHaveLength(1);
});

test('picks nothing when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await renderSheet();

  await selectMediaSource(/Choose from library/);

  expect(onPick).not.toHaveBeenCalled();
});

test('reports a picker that fails', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('iCloud download failed'));
  await renderSheet();

  await selectMediaSource(/Choose from library/);

  expect(useToastStore.getState().toast.message).toMatch(/couldn't provide the file/);
});
