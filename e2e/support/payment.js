import { fillField, pressButton } from './actions';

const APPROVED_CARD_NUMBER = '4242 4242 4242 4242';
export const DECLINED_CARD_NUMBER = '4000 0000 0000 0002';
export const SLOW_CARD_NUMBER = '4000 0000 0000 0077';

/** Presses the button whose label is the translation `key` with any amount. */
export function pressAmountButton(page, t, key) {
  return pressButton(page, new RegExp(t(key, { amount: '.+' })));
}

export async function fillCardFields(page, t, cardNumber = APPROVED_CARD_NUMBER) {
  await fillField(page, t('payment.cardNumber'), cardNumber);
  await fillField(page, t('payment.expiry'), `08/${new Date().getFullYear() + 2}`);
  await page.getByLabel(t('payment.securityCode')).fill('123');
}

/** Fills in Payment Hold and submits it. */
export async function payWithCard(page, t, cardNumber) {
  await fillCardFields(page, t, cardNumber);
  await pressAmountButton(page, t, 'payment.submit');
}
