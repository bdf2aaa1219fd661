import dayjs from 'dayjs';
import { countDaysUntil, formatShortDate, formatTime } from './dateFormat';

/** "12 Jan", "12–15 Jan" or "30 Jan – 2 Feb" */
export function formatDateWindow({ windowStart, windowEnd }) {
  if (dayjs(windowStart).isSame(windowEnd, 'day')) return formatShortDate(windowStart);
  if (dayjs(windowStart).isSame(windowEnd, 'month')) {
    const [startDay] = formatShortDate(windowStart).split(/\s/);
    return `${startDay}–${formatShortDate(windowEnd)}`;
  }
  return `${formatShortDate(windowStart)} – ${formatShortDate(windowEnd)}`;
}

/** "18:04" for today, else "12 Jan, 18:04". It reads correctly inside a sentence. */
export function formatDeadline(date) {
  const time = formatTime(date);
  return countDaysUntil(date) === 0 ? time : `${formatShortDate(date)}, ${time}`;
}
