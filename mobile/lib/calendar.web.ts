import type { CalendarEvent } from '@pickleball/core/plans/calendarEvent';
import type { CalendarOutcome } from './calendar';

/** Downloads an iCalendar file. Its times are in UTC, which every calendar shows in its own zone. */
export async function addToCalendar(event: CalendarEvent): Promise<CalendarOutcome> {
  const { createEvent } = await import('ics');
  const { value, error } = createEvent({
    productId: '-//Pickleball Scoreboard//EN',
    uid: event.uid,
    sequence: event.revision,
    title: event.title,
    start: event.startsAt,
    end: event.endsAt,
    location: event.location,
    description: event.note,
  });
  if (!value) throw error;
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(value)}`;
  link.download = 'practice.ics';
  link.click();
  return 'handedOver';
}
