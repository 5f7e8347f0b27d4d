// The package's main API measures and deletes synchronously, which would block
// the JavaScript thread while it walks thousands of images.
import {
  cacheDirectory,
  deleteAsync,
  getInfoAsync,
  readDirectoryAsync,
} from "expo-file-system/legacy";
import { Image } from "expo-image";

import { clearCookies } from "./clear-cookies";
import type { NativeCache } from "./dependencies";

export const expoNativeCache: NativeCache = {
  async getByteCount() {
    const info = await getInfoAsync(cacheDirectory!);
    return info.exists ? info.size : 0;
  },
  async clear() {
    await Promise.all([
      clearCookies(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
    // The platform's HTTP cache has no JavaScript API. It is in this directory,
    // and its entries show which articles were opened.
    const names = await readDirectoryAsync(cacheDirectory!);
    await Promise.all(
      names.map((name) =>
        deleteAsync(cacheDirectory + encodeURIComponent(name), {
          idempotent: true,
        }),
      ),
    );
  },
};
