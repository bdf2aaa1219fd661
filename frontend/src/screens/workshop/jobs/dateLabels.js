import dayjs from 'dayjs';
import { countDaysUntil, formatShortDate, formatTime } from '../../../utils/dateFormat';

/** "12 Jan – 15 Jan" */
export function formatDateWindow({ windowStart, windowEnd }) {
  if (dayjs(windowStart).isSame(windowEnd, 'day')) return formatShortDate(windowStart);
  return `${formatShortDate(windowStart)} – ${formatShortDate(windowEnd)}`;
}

/** "18:04" for today, else "12 Jan, 18:04". It reads correctly inside a sentence. */
export function formatDeadline(date) {
  const time = formatTime(date);
  return countDaysUntil(date) === 0 ? time : `${formatShortDate(date)}, ${time}`;
}
