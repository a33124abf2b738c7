import { useKeyEventListener } from 'expo-key-event';

export interface Key {
  /** The web's name for the physical key, such as `PageUp`, or the phone's number for one that has none. */
  name: string;
  isDown: boolean;
}

/** Returns whether it took the key. */
export type KeyHandler = (key: Key) => boolean;

/**
 * Keyboards and clickers, without shortcuts or a held key's repeats. A phone has one listener, so only one caller
 * may listen at a time. In a browser an open dialog keeps its keys, unless the caller is `inDialog`.
 */
export function useKeys(isListening: boolean, onKey: KeyHandler, _options?: { inDialog: boolean }): void {
  useKeyEventListener(
    ({ key, eventType, repeat, altKey, ctrlKey, metaKey }) => {
      if (isListening && !(repeat || altKey || ctrlKey || metaKey))
        onKey({ name: key, isDown: eventType === 'press' });
    },
    { listenOnMount: isListening, listenToRelease: true, captureModifiers: true, preventReload: true },
  );
}
