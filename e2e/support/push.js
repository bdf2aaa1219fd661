/** Controls the dev entry's push service, which reads its state from storage. */
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { anonymousApi } from './api';

/** Runs in the page. A reload must not store the value again. */
function storeValueOnce([key, value]) {
  if (!sessionStorage.getItem(key)) localStorage.setItem(key, value);
  sessionStorage.setItem(key, value);
}

function startWithStoredValue(key, value) {
  return { beforeLoad: (page) => page.addInitScript(storeValueOnce, [key, value]) };
}

/** Returns the options with which `openApp` starts as if a push with `data` had been tapped. */
export function startFromPush(data) {
  return startWithStoredValue('pannio.dev.launchPush', JSON.stringify(data));
}

/** Returns options for `openApp`. `status` is "undetermined" or "denied". */
export function startWithPushPermission(status) {
  return startWithStoredValue('pannio.dev.pushPermission', status);
}

export async function registerDevice(account) {
  const deviceToken = randomUUID();
  await account.api.put('/me/push-token', { deviceToken, platform: 'android' });
  return deviceToken;
}

export async function waitForPush(deviceToken, title) {
  async function findPush() {
    const { items } = await anonymousApi.get(`/dev/pushes?deviceToken=${deviceToken}`);
    return items.find((push) => push.title === title);
  }
  await expect.poll(findPush, { intervals: [250] }).toBeDefined();
  return findPush();
}
