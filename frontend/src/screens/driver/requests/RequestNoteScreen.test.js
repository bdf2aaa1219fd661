import { screen, waitFor } from '@testing-library/react-native';
import { buildJob } from '../../../../test/builders/jobs';
import { buildMedia } from '../../../../test/builders/media';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import RequestNoteScreen from './RequestNoteScreen';

const PHOTO = buildMedia();

async function typeNote(text) {
  mockApi.onGet('/jobs/job-1').reply(200, buildJob({ media: [PHOTO] }));
  mockApi.onPatch('/jobs/job-1').reply(200);
  await renderScreen(RequestNoteScreen, { params: { jobId: 'job-1' } });
  await fillField('Description', text);
}

test('saves the note and keeps the attached photo', async () => {
  await typeNote('It only clicks.');

  await pressButton('Save');

  const expectedBody = { description: 'It only clicks.', mediaIds: [PHOTO.id] };
  await waitFor(() => expect(getRequestBodies('patch', '/jobs/job-1')).toEqual([expectedBody]));
});

test('asks before discarding a typed note', async () => {
  await typeNote('It only clicks.');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
