/** "undetermined" means that the system can still show its prompt. */
export type PushPermission = "granted" | "denied" | "undetermined";

export interface NotificationTap {
  /** The same each time the system reports this tap. */
  notificationId: string;
  payload: unknown;
}

/** The publisher's list of tokens to push to. Both methods are idempotent. */
export interface PushTokenRegistry {
  registerToken(token: string, signal?: AbortSignal): Promise<void>;
  unregisterToken(token: string, signal?: AbortSignal): Promise<void>;
}

/** Payloads are unvalidated. Each `on` method returns its unsubscribe function. */
export interface PushGateway extends PushTokenRegistry {
  /** False if the build is known to lack the publisher's push credentials. */
  isConfigured: boolean;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /**
   * Contacts FCM or APNs. Resolves to null if this build or phone cannot
   * receive pushes, and rejects if a later call may succeed.
   */
  getToken(): Promise<string | null>;
  deleteToken(): Promise<void>;
  onTokenChange(handler: () => void): () => void;
  /**
   * handler receives foreground messages and returns whether to show each one.
   * The system shows background messages without calling it.
   */
  onMessage(handler: (payload: unknown) => boolean): () => void;
  /** handler also receives the tap that launched the app. */
  onNotificationTap(handler: (tap: NotificationTap) => void): () => void;
  /** Removes the delivered notifications and a tap that is not yet handled. */
  dismissNotifications(): Promise<void>;
}
