import { acceptOffer, buildFutureTime, createServiceRequest, sendOffer } from './jobs';

/** Books a service job whose slot is `days` from now. */
export async function bookAppointment(driver, workshop, { days, category, ...offerOverrides }) {
  const job = await createServiceRequest(driver, { category });
  const slotStart = buildFutureTime(days);
  return acceptOffer(driver, await sendOffer(workshop, job, { slotStart, ...offerOverrides }));
}
