export interface PushGateway {
  dismissNotifications(): Promise<void>;
}
