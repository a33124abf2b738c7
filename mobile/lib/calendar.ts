import type { CalendarEvent } from '@pickleball/core/plans/calendarEvent';
// The newer API's form needs access to the calendar.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** `handedOver` where the app cannot know that the event was kept, as always on Android and the web. */
export type CalendarOutcome = 'saved' | 'handedOver' | 'denied';

/** From this version, as on Android, the system's event form needs no access to the calendar. */
const IOS_WITHOUT_PERMISSION = 17;

/** Opens the system's own event form, filled in, where the user picks a calendar and saves. */
export async function addToCalendar(event: CalendarEvent): Promise<CalendarOutcome> {
  const needsAccess = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < IOS_WITHOUT_PERMISSION;
  if (needsAccess && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
  const { action } = await createEventInCalendarAsync({
    title: event.title,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    location: event.location,
    notes: event.note,
  });
  return action === 'saved' ? 'saved' : 'handedOver';
}
