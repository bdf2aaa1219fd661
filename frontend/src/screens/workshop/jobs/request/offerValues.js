/** Converts between an offer and the values of its form. */
import dayjs from 'dayjs';
import { formatCentsInput } from '../../../../utils/numberFormat';
import { parseCents, parseWholeNumber } from '../../../../utils/numberInput';

export const ETA_PRESETS_MINUTES = [15, 30, 45];
export const CUSTOM_ETA = 'custom';
export const MAX_ETA_MINUTES = 240;
export const MAX_SLOT_LEAD_DAYS = 180;
// The preselected ETA assumes city traffic, so that a hurried offer promises nothing impossible.
const DEPARTURE_MINUTES = 5;
const DRIVING_MINUTES_PER_KM = 2;

export function parsePartsCents(text) {
  return text.trim() === '' ? { value: 0 } : parseCents(text);
}

/** Returns null while either amount is invalid. */
export function computeTotalCents({ partsCents, labourCents }) {
  const parts = parsePartsCents(partsCents);
  const labour = parseCents(labourCents);
  return parts.error || labour.error ? null : parts.value + labour.value;
}

function findEtaPreset(job, offer) {
  if (offer) return ETA_PRESETS_MINUTES.find((minutes) => minutes === offer.etaMin);
  const estimatedMinutes = DEPARTURE_MINUTES + job.distanceKm * DRIVING_MINUTES_PER_KM;
  return ETA_PRESETS_MINUTES.find((minutes) => minutes >= estimatedMinutes);
}

/** Starts from the workshop's previous offer on `job`, if there is one. */
export function buildFormValues(job) {
  const offer = job.offers.at(-1);
  const slot = offer?.slotStart ? new Date(offer.slotStart) : null;
  return {
    partsCents: offer ? formatCentsInput(offer.partsCents) : '',
    labourCents: offer ? formatCentsInput(offer.labourCents) : '',
    etaChoice: findEtaPreset(job, offer) ?? CUSTOM_ETA,
    etaMin: String(offer?.etaMin ?? ''),
    slotDate: slot,
    slotStart: slot,
    note: offer?.note ?? '',
  };
}

function buildTiming(job, { etaChoice, etaMin, slotDate, slotStart }) {
  if (job.type === 'emergency') {
    return { etaMin: etaChoice === CUSTOM_ETA ? parseWholeNumber(etaMin).value : etaChoice };
  }
  const slot = dayjs(slotDate).hour(slotStart.getHours()).minute(slotStart.getMinutes());
  return { slotStart: slot.startOf('minute').toISOString() };
}

export function buildOfferRequest(job, values) {
  return {
    partsCents: parsePartsCents(values.partsCents).value,
    labourCents: parseCents(values.labourCents).value,
    note: values.note,
    ...buildTiming(job, values),
  };
}
