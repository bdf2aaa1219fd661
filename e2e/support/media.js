import fs from 'node:fs';
import path from 'node:path';

export const PHOTO_PATH = path.join(__dirname, '../files/battery.jpg');
export const VIDEO_PATH = path.join(__dirname, '../files/battery.webm');
export const DOCUMENT_PATH = path.join(__dirname, '../files/certificate.pdf');

export function uploadFile(account, filePath) {
  const form = new FormData();
  form.append('file', new Blob([fs.readFileSync(filePath)]), path.basename(filePath));
  return account.api.post('/media', form);
}

export function uploadPhoto(account) {
  return uploadFile(account, PHOTO_PATH);
}

export function uploadDocument(account) {
  return uploadFile(account, DOCUMENT_PATH);
}

/** Picks `filePath` in an open media source sheet. */
export async function chooseFile(page, t, filePath) {
  const name = filePath.endsWith('.pdf') ? t('media.sources.file') : t('media.sources.library');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await (await fileChooser).setFiles(filePath);
  // The picker removes its input once it has handed the file to the app.
  await page.locator('input[type=file]').waitFor({ state: 'detached' });
}
