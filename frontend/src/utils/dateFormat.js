import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/pl';
import 'dayjs/locale/tr';
import relativeTime from 'dayjs/plugin/relativeTime';
import { getLanguage, translateKey } from '../i18n';
import { getServerTimeMs } from '../stores/serverClockStore';

dayjs.extend(relativeTime);

export const MINUTE_MS = 60_000;

const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };

export function formatWithPattern(date, pattern) {
  return dayjs(date).locale(getLanguage()).format(pattern);
}

/** "18:04" */
export function formatTime(date) {
  return formatWithPattern(date, 'HH:mm');
}

/** "9 Jan 2027" */
export function formatDate(date) {
  return formatWithPattern(date, translateKey('dates.datePattern'));
}

/** "9 Jan", with the year unless it is the current one. */
export function formatShortDate(date) {
  if (!dayjs(date).isSame(getServerTimeMs(), 'year')) return formatDate(date);
  return formatWithPattern(date, translateKey('dates.shortDatePattern'));
}

/** "Today", "Tomorrow", "Yesterday" or "Sat, 9 Jan" */
export function formatDay(date) {
  const key = RELATIVE_DAY_KEYS[countDaysUntil(date)];
  return key ? translateKey(key) : `${formatWithPattern(date, 'ddd')}, ${formatShortDate(date)}`;
}

/** "Tomorrow, 09:00" */
export function formatDayAndTime(date) {
  return `${formatDay(date)}, ${formatTime(date)}`;
}

/** "5 minutes ago" */
export function formatTimeAgo(date, nowMs = getServerTimeMs()) {
  if (dayjs(nowMs).diff(date) < MINUTE_MS) return translateKey('dates.justNow');
  return dayjs(date).locale(getLanguage()).from(nowMs);
}

/** "2027-01-09", as the API takes a calendar date. */
export function formatIsoDate(date) {
  return dayjs(date).format('YYYY-MM-DD');
}

export function countDaysUntil(date) {
  return dayjs(date).startOf('day').diff(dayjs(getServerTimeMs()).startOf('day'), 'day');
}

export function countMinutesUntil(date, nowMs) {
  return Math.max(0, Math.ceil(dayjs(date).diff(nowMs) / MINUTE_MS));
}
