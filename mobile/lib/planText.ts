import type { Plan } from '@pickleball/core/plans/schema';
import dayjs from 'dayjs';

/** In the device's time zone, with the weekday. */
export function formatMoment(time: number): string {
  return dayjs(time).format('llll');
}

export function formatSpan({ startsAt, endsAt }: Pick<Plan, 'startsAt' | 'endsAt'>): string {
  // Kept on one line, so that the hour is not parted from its "PM".
  const endTime = dayjs(endsAt).format('LT').replace(' ', '\u00A0');
  const end = dayjs(endsAt).isSame(startsAt, 'day') ? endTime : formatMoment(endsAt);
  return `${formatMoment(startsAt)} – ${end}`;
}
