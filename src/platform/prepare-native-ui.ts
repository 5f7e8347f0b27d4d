import { preventAutoHideAsync } from "expo-splash-screen";
import { I18nManager } from "react-native";

/** Call before the first render. <App> hides the splash screen when it is ready. */
export function prepareNativeUi(): void {
  // This applies from the next launch. The native config covers the first.
  I18nManager.allowRTL(true);
  I18nManager.forceRTL(true);
  void preventAutoHideAsync();
}
