import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMedia } from '../../../../test/builders/media';
import { buildVehicleDocument } from '../../../../test/builders/vehicleRecords';
import { chooseFromLibrary } from '../../../../test/mediaPicker';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import DocumentFormScreen from './DocumentFormScreen';

const DOCUMENT_PATH = '/vehicles/vehicle-1/documents/document-1';

function renderForm(document) {
  return renderScreen(DocumentFormScreen, { params: { vehicleId: 'vehicle-1', document } });
}

test('asks for a file before it saves', async () => {
  await renderForm();
  await fireEvent.press(screen.getByRole('radio', { name: 'Invoice' }));

  await pressButton('Save');

  expect(await screen.findByText('Add a photo or a PDF of the document.')).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

test('opens the file in the viewer', async () => {
  const { onNavigate } = await renderForm(buildVehicleDocument());

  await pressButton('View');

  const expectedParams = { media: [buildMedia()], title: 'Insurance' };
  expect(onNavigate).toHaveBeenCalledWith('MediaViewer', expectedParams);
});

test('replaces the file and keeps the expiry date', async () => {
  mockApi.onPost('/media').reply(201, buildMedia({ id: 'media-2', fileName: 'renewal.jpg' }));
  mockApi.onPut(DOCUMENT_PATH).reply(200, buildVehicleDocument());
  await renderForm(buildVehicleDocument({ expiresOn: '2027-12-31' }));
  await pressButton('Replace');
  await chooseFromLibrary();
  await screen.findByRole('button', { name: 'renewal.jpg' });

  await pressButton('Save');

  const expectedBody = { kind: 'insurance', mediaId: 'media-2', expiresOn: '2027-12-31' };
  await waitFor(() => expect(getRequestBodies('put', DOCUMENT_PATH)).toEqual([expectedBody]));
});

test('deletes the document after a confirmation', async () => {
  mockApi.onDelete(DOCUMENT_PATH).reply(204);
  await renderForm(buildVehicleDocument());
  await pressButton('Delete document');

  await pressButton('Delete');

  await waitFor(() => expect(getRequestBodies('delete', DOCUMENT_PATH)).toHaveLength(1));
});
