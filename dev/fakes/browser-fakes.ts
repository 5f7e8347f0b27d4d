import { setStringAsync } from "expo-clipboard";

import type { NativeCache, ShareSheet } from "@/platform/dependencies";

/** Desktop browsers have no share sheet, so the preview copies the text. */
export const browserShareSheet: ShareSheet = {
  async shareText(message) {
    await setStringAsync(message);
    window.alert(message);
  },
};

/** A page can neither measure nor clear the browser's cache. */
export const browserNativeCache: NativeCache = {
  getByteCount: async () => 0,
  clear: async () => undefined,
};
