import { Paths } from "expo-file-system";
import { Image } from "expo-image";

import type { NativeCache } from "./dependencies";

export const expoNativeCache: NativeCache = {
  getByteCount: async () => Paths.cache.size ?? 0,
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    // The platform's HTTP cache has no JavaScript API. It is in this directory,
    // and its entries show which articles were opened.
    for (const entry of Paths.cache.list()) entry.delete();
  },
};
