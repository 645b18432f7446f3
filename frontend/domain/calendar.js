import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfWeek } from 'date-fns/startOfWeek';

import { createRange } from './range';

/** Returns the device's calendar day of `date`, such as "2027-01-08". */
export function getDayKey(date) {
  return format(date, 'yyyy-MM-dd');
}

/** "Jan 8, 2027" */
export function formatDate(date) {
  return format(date, 'MMM d, yyyy');
}

/** "Jan 8" */
export function formatShortDate(date) {
  return format(date, 'MMM d');
}

/** "4:12 PM" */
export function formatTime(date) {
  return format(date, 'h:mm\u00A0a');
}

/** "Today", "Yesterday", "Tuesday, January 5" or, in another year, "December 14, 2026" */
export function formatDay(date, now = Date.now()) {
  if (isSameDay(date, now)) {
    return 'Today';
  }
  if (isSameDay(date, addDays(now, -1))) {
    return 'Yesterday';
  }
  return format(date, isSameYear(date, now) ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}

/** "Today, 4:12 PM" */
export function formatDayAndTime(date) {
  return `${formatDay(date)}, ${formatTime(date)}`;
}

/** Returns Sunday to Saturday of the current week. `practiceDays` holds day keys. */
export function listWeekDays(practiceDays, now = Date.now()) {
  return createRange(0, 6).map((offset) => {
    const date = addDays(startOfWeek(now), offset);
    return {
      name: format(date, 'EEEE'),
      isToday: isSameDay(date, now),
      isPracticed: practiceDays.includes(getDayKey(date)),
    };
  });
}
