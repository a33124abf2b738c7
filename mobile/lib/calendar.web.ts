import type { CalendarEvent } from '@pickleball/core/plans/calendarEvent';
import type { CalendarOutcome } from './calendar';

/** Downloads an iCalendar file. Its times are in UTC, which every calendar shows in its own zone. */
export async function addToCalendar(event: CalendarEvent): Promise<CalendarOutcome> {
  const { ICalCalendar } = await import('ical-generator');
  const calendar = new ICalCalendar({ prodId: '//Pickleball Scoreboard//Plans//EN' });
  calendar.createEvent({
    id: event.uid,
    sequence: event.revision,
    summary: event.title,
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    location: event.location || null,
    description: event.note || null,
  });
  // The library leaves the last line unended.
  const text = `${calendar.toString()}\r\n`;
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = 'practice.ics';
  link.click();
  return 'handedOver';
}
