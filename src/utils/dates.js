import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';

const DATE_PATTERN = 'd MMM yyyy';
const PATTERNS_BY_AGE_IN_DAYS = ["'Today', HH:mm", "'Yesterday', HH:mm"];

export function formatDateTime(date) {
  return format(date, `${DATE_PATTERN}, HH:mm`);
}

export function formatRelativeDate(date, today) {
  const ageInDays = differenceInCalendarDays(today, date);
  return format(date, PATTERNS_BY_AGE_IN_DAYS[ageInDays] ?? DATE_PATTERN);
}
