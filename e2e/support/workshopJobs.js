import { acceptOffer, buildFutureTime, createServiceRequest, sendOffer } from './jobs';

/** Books a service job whose slot is `days` from now, rounded down to the hour. */
export async function bookAppointment(driver, workshop, { days, category, ...offerOverrides }) {
  const job = await createServiceRequest(driver, { category });
  const slotStart = new Date(buildFutureTime(days));
  slotStart.setUTCMinutes(0, 0, 0);
  return acceptOffer(driver, await sendOffer(workshop, job, { slotStart, ...offerOverrides }));
}
