export interface Message {
  /** Sending an id again replaces its notification. */
  id: string;
  title: string;
  body: string;
  /** The app's page that a tap opens. */
  path: string;
}

export interface Notifier {
  /** Asks to show notifications, so call it from a tap. Resolves to whether they are allowed. */
  register(): Promise<boolean>;
  /** Resolves to false where no notification can be shown. */
  send(userId: string, message: Message): Promise<boolean>;
}
