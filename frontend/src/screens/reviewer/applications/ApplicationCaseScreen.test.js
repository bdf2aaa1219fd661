import { fireEvent, screen } from '@testing-library/react-native';
import { renderApplicationCase } from '../../../../test/applicationCase';
import {
  buildApplicationCase,
  buildCertificate,
  buildDecision,
} from '../../../../test/builders/approvals';
import { buildMedia } from '../../../../test/builders/media';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { pressButton } from '../../../../test/renderScreen';

const CERTIFICATE_PATH = '/certificates/business_registration';
const DECIDED_CASE = { status: 'approved', decision: buildDecision(), allowedActions: [] };

function buildCertificates(registrationOverrides) {
  return [
    buildCertificate(registrationOverrides),
    buildCertificate({ kind: 'liability_insurance' }),
  ];
}

test('says what to check on the first unchecked document', async () => {
  await renderApplicationCase();

  expect(
    await screen.findByText(/Check: names Autohaus Lindner at Sonnenallee 88/),
  ).toBeOnTheScreen();
});

test('expands the next document after a verdict', async () => {
  const certificates = buildCertificates({ verdict: 'verified' });
  mockApi.onPost(`${CERTIFICATE_PATH}/verify`).reply(200, buildApplicationCase({ certificates }));
  await renderApplicationCase();

  await pressButton('Verify');

  expect(await screen.findByText(/Check: insures Autohaus Lindner/)).toBeOnTheScreen();
});

test('lists a document that was verified earlier after the new one', async () => {
  const certificates = buildCertificates({ verdict: 'verified', isCarriedOver: true });

  await renderApplicationCase({ certificates });

  const [firstTitle] = await screen.findAllByText(/^(Business registration|Liability insurance)$/);
  expect(firstTitle).toHaveTextContent('Liability insurance');
});

test('shows why a verdict was not saved', async () => {
  mockApi.onPost(`${CERTIFICATE_PATH}/verify`).networkError();
  await renderApplicationCase();

  await pressButton('Verify');

  expect(await screen.findByRole('alert', { name: /No connection/ })).toBeOnTheScreen();
});

test('marks a problem with only a preset reason', async () => {
  const certificates = buildCertificates({ verdict: 'rejected', reasonCode: 'illegible' });
  mockApi.onPost(`${CERTIFICATE_PATH}/reject`).reply(200, buildApplicationCase({ certificates }));
  await renderApplicationCase();
  await pressButton('Problem');
  await fireEvent.press(screen.getByRole('radio', { name: 'Not legible' }));

  await pressButton('Mark problem');

  await screen.findByText('A required document needs replacing.');
  expect(getRequestBodies('post', `${CERTIFICATE_PATH}/reject`)).toEqual([
    { reasonCode: 'illegible', reason: '' },
  ]);
});

test('reopens a verdict', async () => {
  mockApi.onPost(`${CERTIFICATE_PATH}/reopen`).reply(200, buildApplicationCase());
  await renderApplicationCase({ certificates: buildCertificates({ verdict: 'verified' }) });
  await pressButton(/Business registration/);

  await pressButton('Check again');

  expect(await screen.findByText('Check 2 more documents to approve.')).toBeOnTheScreen();
});

test('opens the expanded document in the viewer', async () => {
  const { onNavigate } = await renderApplicationCase();

  await pressButton('Open full screen');

  expect(onNavigate).toHaveBeenCalledWith('MediaViewer', {
    media: [buildMedia()],
    title: 'Business registration',
  });
});

test('shows the previous value of only the changed details', async () => {
  await renderApplicationCase({ kind: 'change', name: 'Lindner GmbH' });

  expect(await screen.findByText(/^Before:/)).toHaveTextContent('Before: Autohaus Lindner');
});

test('opens the workshop that has the same file', async () => {
  const duplicate = {
    workshopId: 'workshop-2',
    name: 'Nord',
    status: 'suspended',
    fields: ['file'],
  };
  const { onNavigate } = await renderApplicationCase({ duplicates: [duplicate] });

  await pressButton(/Same file · Suspended/);

  expect(onNavigate).toHaveBeenCalledWith('WorkshopCase', { workshopId: 'workshop-2' });
});

test('warns of a pin that is far from the postcode', async () => {
  await renderApplicationCase({ isPinPlausible: false });

  expect(await screen.findByText(/The pin is far from the postcode/)).toBeOnTheScreen();
});

test('says when the applicant did not move the pin', async () => {
  await renderApplicationCase({ pinDistanceKm: 0 });

  expect(await screen.findByText("Left at the postcode's centre")).toBeOnTheScreen();
});

test('names the reviewer of a decided case', async () => {
  await renderApplicationCase(DECIDED_CASE);

  expect(await screen.findByText(/Miriam Roth/)).toBeOnTheScreen();
});

test('offers no action on a decided case', async () => {
  await renderApplicationCase(DECIDED_CASE);

  await screen.findByText('Application approved');
  expect(screen.queryByRole('button', { name: /^(Verify|Reject|Approve)$/ })).toBeNull();
});
