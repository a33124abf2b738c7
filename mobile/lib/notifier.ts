import type { Notifier } from '@pickleball/core/notifications/notifier';
import type * as ExpoNotifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

/** The notifier that needs no vendor: it raises notifications on this device. */
export interface LocalNotifier extends Notifier {
  /** Whether `register` would put a question to the user. */
  canAsk(): Promise<boolean>;
  /** Also reports the tap that launched the app. */
  onOpen(listener: (userId: string, path: string) => void): Promise<void>;
  /** Takes back every notification still on show. */
  clear(): Promise<void>;
}

const CHANNEL = 'invitations';

/** Kept out of start-up. */
const load = (): Promise<typeof ExpoNotifications> => import('expo-notifications');

/** Android 13 asks for permission only once a channel exists. Setting it again renames it. */
async function loadWithChannel(): Promise<typeof ExpoNotifications> {
  const system = await load();
  if (Platform.OS === 'android')
    await system.setNotificationChannelAsync(CHANNEL, {
      name: t('plans.channel'),
      importance: system.AndroidImportance.HIGH,
    });
  return system;
}

export const notifier: LocalNotifier = {
  async canAsk() {
    const { granted, canAskAgain } = await (await load()).getPermissionsAsync();
    return !granted && canAskAgain;
  },

  async register() {
    return (await (await loadWithChannel()).requestPermissionsAsync()).granted;
  },

  async send(userId, { id, title, body, path }) {
    const system = await loadWithChannel();
    if (!(await system.getPermissionsAsync()).granted) return false;
    // With no handler, nothing is shown while the app is in front.
    system.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await system.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { userId, path } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
    return true;
  },

  async onOpen(listener) {
    const system = await load();
    function open(response: ExpoNotifications.NotificationResponse | null): void {
      const { userId, path } = response?.notification.request.content.data ?? {};
      if (typeof userId !== 'string' || typeof path !== 'string') return;
      system.clearLastNotificationResponse();
      listener(userId, path);
    }
    open(system.getLastNotificationResponse());
    system.addNotificationResponseReceivedListener(open);
  },

  async clear() {
    await (await load()).dismissAllNotificationsAsync();
  },
};
