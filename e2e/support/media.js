import fs from 'node:fs';
import path from 'node:path';

export const PHOTO_PATH = path.join(__dirname, '../files/battery.jpg');

export function uploadFile(account, filePath) {
  const form = new FormData();
  form.append('file', new Blob([fs.readFileSync(filePath)]), path.basename(filePath));
  return account.api.post('/media', form);
}

export function uploadPhoto(account) {
  return uploadFile(account, PHOTO_PATH);
}
