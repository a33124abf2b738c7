import { randomUUID } from 'node:crypto';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { CalendarButtons } from './CalendarButtons';
import { DateTimeField } from './DateTimeField';
import { NotificationOffer } from './NotificationOffer';
import { goTo } from '@/lib/navigation';
import { startNotifier } from '@/slices/notificationsListeners';
import { signedIn, signedOut } from '@/slices/accountSlice';
import { createApp } from '@/store';
import { renderScreen } from '@/testing/renderScreen';

jest.mock('@/lib/navigation');
jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: jest.fn(),
  createEventInCalendarAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isIos = Platform.OS === 'ios';
const plan = {
  id: randomUUID(),
  title: 'Evening drills',
  startsAt: new Date(2031, 4, 4, 18).getTime(),
  endsAt: new Date(2031, 4, 4, 20).getTime(),
  venue: { name: 'East gym', address: '1 Main St' },
  note: 'Bring balls',
};
const EVENT = {
  title: 'Evening drills',
  startDate: new Date(plan.startsAt),
  endDate: new Date(plan.endsAt),
  location: 'East gym, 1 Main St',
  notes: 'Bring balls',
};

const press = (testID) => act(async () => fireEvent.press(screen.getByTestId(testID)));

beforeEach(() => jest.clearAllMocks());

describe('the calendar', () => {
  async function addToCalendar({ iosVersion, granted }) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isIos ? iosVersion : 34);
    Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted });
    await renderScreen(<CalendarButtons plan={plan} />);
    await press('add-to-calendar');
  }

  beforeEach(() =>
    Calendar.createEventInCalendarAsync.mockResolvedValue({ action: isIos ? 'saved' : 'done' }),
  );

  test('gets the title, time and place, and only a reported save is confirmed', async () => {
    await addToCalendar({ iosVersion: '16.7', granted: true });
    expect(Calendar.createEventInCalendarAsync.mock.calls).toEqual([[EVENT]]);
    expect(screen.queryAllByText('Added to your calendar')).toHaveLength(isIos ? 1 : 0);
  });

  test('is not asked for access where its form needs none, so a denial there is no obstacle', async () => {
    await addToCalendar({ iosVersion: '17.0', granted: false });
    expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(Calendar.createEventInCalendarAsync.mock.calls).toEqual([[EVENT]]);
  });

  test('says so when it cannot open', async () => {
    Calendar.createEventInCalendarAsync.mockRejectedValue(new Error('No calendar app'));
    await addToCalendar({ iosVersion: '17.0', granted: false });
    expect(screen.getByText('Could not open the calendar. Try again.')).toBeTruthy();
  });

  if (isIos)
    test('when denied, links to settings and works once allowed there', async () => {
      await addToCalendar({ iosVersion: '16.7', granted: false });
      expect(screen.getByText(/Calendar access is off/)).toBeTruthy();
      expect(Calendar.createEventInCalendarAsync).not.toHaveBeenCalled();
      await press('open-settings');
      expect(Linking.openSettings).toHaveBeenCalled();

      Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });
      await press('add-to-calendar');
      expect(Calendar.createEventInCalendarAsync.mock.calls).toEqual([[EVENT]]);
      expect(screen.queryByTestId('calendar-denied')).toBeNull();
    });
});

test('the system picker changes the time', async () => {
  const onChange = jest.fn();
  await renderScreen(
    <DateTimeField label="Starts" value={plan.startsAt} onChange={onChange} testID="start" />,
  );
  if (!isIos) await press('start-time');
  const picker = isIos ? screen.getByTestId('start').props : DateTimePickerAndroid.open.mock.calls[0][0];
  expect(picker).toMatchObject({ value: EVENT.startDate, mode: isIos ? 'datetime' : 'time' });
  picker.onValueChange({}, EVENT.endDate);
  expect(onChange.mock.calls).toEqual([[plan.endsAt]]);
});

describe('an invitation', () => {
  const userId = randomUUID();
  const tapOn = (data) => ({ notification: { request: { content: { data } } } });
  const comeToFront = () =>
    act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  let store;
  let invitation;
  let dismissals;

  /** The server is never reached by a dismissal, so it keeps offering the invitation. */
  async function launch(permission, others = []) {
    invitation = {
      ...plan,
      id: randomUUID(),
      kind: 'plan_invited',
      announced: false,
      planId: plan.id,
      fromName: 'Zoe',
    };
    dismissals = 0;
    global.fetch = async ({ method }) => {
      if (method === 'GET')
        return Response.json([invitation, ...others.map((other) => ({ ...invitation, ...other }))]);
      dismissals++;
      throw new TypeError('Network request failed');
    };
    AppState.currentState = 'active';
    Notifications.getPermissionsAsync.mockResolvedValue(permission);
    const app = createApp();
    store = await renderScreen(<NotificationOffer />, app.store);
    await act(async () => {
      store.dispatch(signedIn({ user: { id: userId }, token: 'token' }));
      startNotifier(app.wiring);
    });
    await waitFor(() => expect(dismissals).toBeGreaterThan(0));
  }

  afterEach(() => act(async () => void store.dispatch(signedOut())));

  test('is raised once, and a tap by its own user opens the plan', async () => {
    await launch({ granted: true });
    await comeToFront();
    await waitFor(() => expect(dismissals).toBe(2));
    const data = { userId, path: `/plan/${plan.id}` };
    expect(Notifications.scheduleNotificationAsync.mock.calls.flat()).toEqual([
      {
        identifier: invitation.id,
        content: {
          title: 'Zoe invited you to practice',
          body: 'Evening drills · Sun, May 4, 2031 6:00 PM',
          data,
        },
        trigger: isIos ? null : { channelId: Notifications.setNotificationChannelAsync.mock.calls[0][0] },
      },
    ]);

    const [[onTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
    onTap(tapOn({ userId: randomUUID(), path: '/plan/of-another-user' }));
    onTap(tapOn(data));
    expect(goTo.mock.calls).toEqual([[data.path]]);
  });

  test('that does not fit the toast waits for the next, and an unknown kind is left alone', async () => {
    const others = ['Second', 'Third', 'Fourth'].map((title) => ({ id: title, title }));
    await launch({ granted: false }, [...others, { id: 'new', kind: 'from_a_newer_server' }]);
    expect(screen.getByTestId('toast')).toHaveTextContent(/Evening drills.*Second.*Third/);
    expect(dismissals).toBe(3);
    await comeToFront();
    expect(await screen.findByText(/Fourth/)).not.toHaveTextContent(/Third/);
  });

  test('leaves the tray when its user signs out', async () => {
    await launch({ granted: true });
    expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
    await act(async () => void store.dispatch(signedOut()));
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('opens its plan when the tap launched the app', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn({ userId, path: '/plan/tapped' }));
    await launch({ granted: true });
    expect(goTo.mock.calls).toEqual([['/plan/tapped']]);
  });

  test('is a toast without permission, which only the offer asks for', async () => {
    await launch({ granted: false, canAskAgain: true });
    expect(screen.getByText(/Zoe invited you to practice/)).toBeTruthy();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    await press('allow-notifications');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('allow-notifications')).toBeNull();
  });
});
