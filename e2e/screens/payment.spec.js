import { getVisibleText, pressButton, stallRequests } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { buildFutureTime, createEmergency, createServiceRequest, sendOffer } from '../support/jobs';
import { LARGE_OFFER, LONG_WORKSHOP_NAME } from '../support/longValues';
import { DECLINED_CARD_NUMBER, payWithCard, pressAmountButton } from '../support/payment';
import { startFromPush } from '../support/push';

test('payment for an emergency', async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop');
  const offer = await sendOffer(workshop, await createEmergency(driver));
  const page = await openApp(driver, startFromPush({ jobId: offer.jobId }));
  await pressAmountButton(page, t, 'offers.accept');
  await captureScreen(page, 'payment-empty');

  await payWithCard(page, t, '4242 4242 4242 4241');
  await expect(getVisibleText(page, t('fieldErrors.invalid_card_number'))).toBeVisible();
  await captureScreen(page, 'payment-invalid');

  await payWithCard(page, t, DECLINED_CARD_NUMBER);
  await expect(getVisibleText(page, t('errors.card_declined'))).toBeInViewport();
  await captureScreen(page, 'payment-declined');

  await page.context().setOffline(true);
  await payWithCard(page, t);
  await expect(getVisibleText(page, t('payment.offlineAdvice'))).toBeVisible();
  await captureScreen(page, 'payment-offline');
  await page.context().setOffline(false);

  await sendOffer(workshop, { id: offer.jobId }, { labourCents: 10_000 });
  await expect(getVisibleText(page, t('payment.blockedTitles.superseded'))).toBeVisible();
  await captureScreen(page, 'payment-offer-replaced');

  await pressButton(page, t('payment.backToRequest'));
  await pressAmountButton(page, t, 'offers.accept');
  await stallRequests(page, '/offers/*/accept');
  await payWithCard(page, t);
  await expect(getVisibleText(page, t('payment.authorising'))).toBeVisible();
  await captureScreen(page, 'payment-busy');
});

test('payment for an appointment', async ({ createAccount, openApp, captureScreen, t }) => {
  const driver = await createAccount('driver');
  const workshop = await createAccount('workshop', { workshopName: LONG_WORKSHOP_NAME });
  const terms = { ...LARGE_OFFER, slotStart: buildFutureTime(2), note: 'Discs and pads, all four' };
  const { jobId } = await sendOffer(workshop, await createServiceRequest(driver), terms);
  const page = await openApp(driver, startFromPush({ jobId }));
  await pressAmountButton(page, t, 'offers.accept');
  await captureScreen(page, 'payment-service');

  await payWithCard(page, t);
  await expect(getVisibleText(page, t('job.navigate'))).toBeVisible();
  await captureScreen(page, 'job-appointment');
});
