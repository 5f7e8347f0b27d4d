import { Networking, Platform } from "react-native";

// React Native exports Networking, but its type declarations omit it.
declare module "react-native" {
  const Networking: { clearCookies(callback: () => void): void };
}

/**
 * On iOS, expo-image stores and sends the cookies that image hosts set, and has
 * no option against it. On Android it has no cookie jar, and this call would
 * load the system's WebView.
 */
export async function clearCookies(): Promise<void> {
  if (Platform.OS !== "ios") return;
  await new Promise<void>((resolve) => Networking.clearCookies(resolve));
}
