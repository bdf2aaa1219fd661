import { act, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Modal } from 'react-native';
import { buildPickerAsset } from './builders/media';
import { pressButton } from './renderScreen';

const renderModal = jest.spyOn(Modal.prototype, 'render');

/** Makes every photo decode with `size`. Returns the manipulator's context. */
export function mockPhotoEncoding(size = { width: 800, height: 600 }) {
  const image = {
    ...size,
    saveAsync: async () => ({ uri: 'file:///cache/encoded.jpg' }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

/** Presses a source in an open `MediaSourceSheet`, then reports the dismissal as iOS does. */
export async function selectMediaSource(name) {
  let modal = await screen.findByRole('button', { name });
  while (modal.type !== 'Modal') modal = modal.parent;
  await pressButton(name);
  await act(() => findDismissHandler(modal.props['aria-label'])());
}

// A hidden modal leaves the rendered tree, so its handler is read from the mock's last render.
function findDismissHandler(label) {
  return renderModal.mock.contexts.findLast(({ props }) => props['aria-label'] === label).props
    .onDismiss;
}

/** Picks `assets` from the library in an open `MediaSourceSheet`. */
export async function chooseFromLibrary(assets = [buildPickerAsset()]) {
  mockPhotoEncoding();
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  await selectMediaSource(/Choose from library/);
}
