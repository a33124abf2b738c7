import type { LocalNotifier } from './notifier';

let openListener: Parameters<LocalNotifier['onOpen']>[0] | undefined;
const raised: Notification[] = [];

/** Safari on an iPhone has no notifications outside an installed app. */
function permission(): NotificationPermission {
  return 'Notification' in window ? Notification.permission : 'denied';
}

export const notifier: LocalNotifier = {
  canAsk: async () => permission() === 'default',

  register: async () => permission() !== 'denied' && (await Notification.requestPermission()) === 'granted',

  async send(userId, { id, title, body, path }) {
    if (permission() !== 'granted') return false;
    const shown = new Notification(title, { body, tag: id });
    raised.push(shown);
    shown.onclick = () => {
      window.focus();
      shown.close();
      openListener?.(userId, path);
    };
    return true;
  },

  async onOpen(listener) {
    openListener = listener;
  },

  async clear() {
    for (const notification of raised.splice(0)) notification.close();
  },
};
