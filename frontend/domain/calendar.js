import { format } from 'date-fns/format';

/** Returns the device's calendar day of `date`, such as "2027-01-08". */
export function getDayKey(date) {
  return format(date, 'yyyy-MM-dd');
}
