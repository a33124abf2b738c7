import type { Plan } from './schema';

export type CalendarEvent = Pick<Plan, 'title' | 'startsAt' | 'endsAt' | 'note' | 'revision'> & {
  /** The same for every copy of a plan. */
  uid: string;
  location: string;
};

export function calendarEventOf(plan: Plan): CalendarEvent {
  const { id, title, startsAt, endsAt, note, revision, venue, placeText } = plan;
  const location = venue ? [venue.name, venue.address].filter(Boolean).join(', ') : placeText;
  return { uid: `${id}@pickleball-scoreboard`, title, startsAt, endsAt, note, revision, location };
}

function compactUtc(time: number): string {
  return new Date(time).toISOString().replace(/[-:]|\.\d+/g, '');
}

/** Google reads an event's details as HTML. */
function asHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export function googleCalendarUrl({ title, startsAt, endsAt, location, note }: CalendarEvent): string {
  const query = [
    'action=TEMPLATE',
    `text=${encodeURIComponent(title)}`,
    `dates=${compactUtc(startsAt)}/${compactUtc(endsAt)}`,
    `location=${encodeURIComponent(location)}`,
    `details=${encodeURIComponent(asHtml(note))}`,
  ];
  return `https://calendar.google.com/calendar/render?${query.join('&')}`;
}
