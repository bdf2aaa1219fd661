import { fireEvent, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { buildMedia } from '../../../../test/builders/media';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import MediaViewerScreen from './MediaViewerScreen';

const VIEWPORT = { width: 390, height: 700 };
const PDF = buildMedia({
  id: 'media-2',
  kind: 'pdf',
  fileName: 'policy.pdf',
  pageUrls: [1, 2, 3].map((pageNumber) => `https://api.pannio.example/page-${pageNumber}.jpg`),
});

async function renderViewer(params) {
  await renderScreen(MediaViewerScreen, { params });
  await fireEvent(screen.getByTestId('viewport'), 'layout', { nativeEvent: { layout: VIEWPORT } });
}

test('turns the page of a PDF with a button', async () => {
  await renderViewer({ media: [PDF] });

  await pressButton('Next');

  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

test('disables "Previous" on the first page', async () => {
  await renderViewer({ media: [PDF] });

  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
});

test('starts at the chosen item, after the pages of earlier ones', async () => {
  await renderViewer({ media: [PDF, buildMedia()], index: 1 });

  expect(screen.getByText('4 of 4')).toBeOnTheScreen();
});

test('loads an image again after a failure', async () => {
  await renderViewer({ media: [buildMedia()] });
  await fireEvent(screen.getByLabelText('Photo'), 'error', { nativeEvent: { error: 'timeout' } });

  await pressButton('Try again');

  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
});

test('pauses a video when another item is shown', async () => {
  await renderViewer({ media: [buildMedia({ kind: 'video' }), PDF] });

  await pressButton('Next');

  expect(useVideoPlayer.mock.results[0].value.pause).toHaveBeenCalledTimes(1);
});
