import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createContentApiNews } from "@/api/content-api/content-api-news";
import type { Sources } from "@/api/sources";
import { createWordPressNews } from "@/api/wordpress/wordpress-news";
import { createDeviceLogger } from "@/platform/device-logger";
import { expoNativeCache } from "@/platform/expo-native-cache";
import { expoNetworkMonitor } from "@/platform/expo-network-monitor";
import { expoSpeechEngine } from "@/platform/expo-speech-engine";
import { systemShareSheet } from "@/platform/system-share-sheet";
import type { AppDependencies } from "@/stores/runtime/runtime-core";

import { PUBLISHER } from "../publisher.config";
import { FAKE_API_PORT } from "./fake-api-port";
import { browserNativeCache, browserShareSheet } from "./fakes/browser-fakes";
import { createFakeSpeechEngine } from "./fakes/fake-speech-engine";

const isBrowser = Platform.OS === "web";

declare global {
  /** Playwright sets this, to give each test a fake API of its own. */
  var fakeApiBaseUrl: string | undefined;
  /** Playwright sets this, in place of EXPO_PUBLIC_WORDPRESS_URL. */
  var wordpressUrl: string | undefined;
}

/** The fake API runs on the computer that serves the bundle. */
export function getFakeApiUrl(): string {
  const host = isBrowser
    ? window.location.hostname
    : Constants.expoConfig?.hostUri?.split(":")[0];
  return globalThis.fakeApiBaseUrl ?? `http://${host}:${FAKE_API_PORT}`;
}

/** The servers that the environment names, or else the fake API. */
function createSources(): Sources {
  const siteUrl =
    globalThis.wordpressUrl ?? process.env.EXPO_PUBLIC_WORDPRESS_URL;
  const configuredApiUrl = process.env.EXPO_PUBLIC_CONTENT_API_URL || undefined;
  if (siteUrl) {
    const news = createWordPressNews(siteUrl, PUBLISHER.categories);
    return { news, contentApiUrl: configuredApiUrl };
  }
  const contentApiUrl = configuredApiUrl ?? getFakeApiUrl();
  return { news: createContentApiNews(contentApiUrl), contentApiUrl };
}

export function createDevDependencies(): Omit<AppDependencies, "pushGateway"> {
  return {
    sources: createSources(),
    keyValueStorage: AsyncStorage,
    logger: createDeviceLogger(AsyncStorage),
    nativeCache: isBrowser ? browserNativeCache : expoNativeCache,
    networkMonitor: expoNetworkMonitor,
    shareSheet: isBrowser ? browserShareSheet : systemShareSheet,
    speechEngine: isBrowser
      ? createFakeSpeechEngine({ voice: "ar", wordDurationMs: 400 })
      : expoSpeechEngine,
  };
}
