/** Drives the application form. */
import { fillField, getVisibleText, pickDate, pressButton, pressRow } from './actions';
import { chooseFile, DOCUMENT_PATH } from './media';

export const ISSUE_DATE = '2019-03-03';
export const EXPIRY_DATE = `${new Date().getFullYear() + 1}-12-31`;

export async function fillAddress(page, t) {
  await fillField(page, t('application.street'), 'Sonnenallee 88');
  await fillField(page, t('location.postcode'), '12045');
  await getVisibleText(page, t('application.pinHint')).waitFor();
}

export function selectService(page, t, service) {
  return page.getByRole('checkbox', { name: t(`categories.${service}`) }).click();
}

/** Fills in the open certificate form without saving it. */
export async function fillCertificate(page, t, kind) {
  await pressButton(page, t('media.add.pdf'));
  await chooseFile(page, t, DOCUMENT_PATH);
  await pickDate(page, t('application.issuedOn'), ISSUE_DATE);
  if (kind === 'liability_insurance') await pickDate(page, t('application.expiresOn'), EXPIRY_DATE);
  await getVisibleText(page, 'certificate.pdf').waitFor();
}

export async function addCertificate(page, t, kind) {
  await pressRow(page, t(`certificateKinds.${kind}`));
  await fillCertificate(page, t, kind);
  await pressButton(page, t('common.save'));
}
