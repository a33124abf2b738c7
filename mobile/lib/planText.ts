import type { Plan } from '@pickleball/core/schemas/plan';
import dayjs from 'dayjs';

/** In the device's time zone, with the weekday. */
export function formatMoment(time: number): string {
  return dayjs(time).format('llll');
}

export function formatSpan({ startsAt, endsAt }: Pick<Plan, 'startsAt' | 'endsAt'>): string {
  const end = dayjs(endsAt).isSame(startsAt, 'day') ? dayjs(endsAt).format('LT') : formatMoment(endsAt);
  return `${formatMoment(startsAt)} – ${end}`;
}
