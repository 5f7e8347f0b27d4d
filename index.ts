import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { PUBLISHER } from "./publisher.config";
import { createContentApiNews } from "./src/api/content-api/content-api-news";
import { createPushTokenRegistry } from "./src/api/resources/push-tokens";
import { createWordPressNews } from "./src/api/wordpress/wordpress-news";
import { App } from "./src/app";
import { clearCookies } from "./src/platform/clear-cookies";
import { createDeviceLogger } from "./src/platform/device-logger";
import { expoNativeCache } from "./src/platform/expo-native-cache";
import { expoNetworkMonitor } from "./src/platform/expo-network-monitor";
import { createExpoPushGateway } from "./src/platform/expo-push-gateway";
import { expoSpeechEngine } from "./src/platform/expo-speech-engine";
import { prepareNativeUi } from "./src/platform/prepare-native-ui";
import { systemShareSheet } from "./src/platform/system-share-sheet";
import type { AppDependencies } from "./src/stores/runtime/runtime-core";

// app.config.ts fails the build unless at least one is set, to an HTTPS URL.
const contentApiUrl = process.env.EXPO_PUBLIC_CONTENT_API_URL || undefined;
const news = process.env.EXPO_PUBLIC_WORDPRESS_URL
  ? createWordPressNews(
      process.env.EXPO_PUBLIC_WORDPRESS_URL,
      PUBLISHER.categories,
    )
  : createContentApiNews(contentApiUrl!);

const dependencies: AppDependencies = {
  sources: { news, contentApiUrl },
  keyValueStorage: AsyncStorage,
  logger: createDeviceLogger(AsyncStorage),
  nativeCache: expoNativeCache,
  networkMonitor: expoNetworkMonitor,
  pushGateway: createExpoPushGateway(
    createPushTokenRegistry(contentApiUrl, Platform.OS),
  ),
  shareSheet: systemShareSheet,
  speechEngine: expoSpeechEngine,
};

prepareNativeUi();
void clearCookies();
registerRootComponent(() => createElement(App, { dependencies }));
