export function PushNotificationHost(): null {
  return null;
}
